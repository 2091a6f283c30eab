import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { pushGateway } from '@/lib/platform/pushGateway'
import { endSession, setMe } from '@/lib/session'
import { socketServer } from '@/testing/fakeSocket'
import { press } from '@/testing/press'
import { aPlayer, renderApp } from '@/testing/renderApp'

const me = aPlayer()
const peer = aPlayer({ id: 'peer', displayName: 'Sample Trader 2' })
const conversation = { id: 'c1', peer, trade: null, blockedBy: null, isPhrasesOnly: false, isWaitingForReply: false }
const aMessage = (seq, text, fields) => ({
  id: `m${seq}`,
  seq,
  conversationId: 'c1',
  senderId: peer.id,
  clientId: `client${seq}`,
  text,
  trade: null,
  isHidden: false,
  sentAt: '2027-01-01T12:00:00.000Z',
  ...fields,
})
const pageOf = (...messages) => ({ messages, nextCursor: null })

const openThread = (api, params = { conversationId: 'c1' }) =>
  renderApp({
    me,
    open: ['Thread', params],
    api: { 'GET /conversations/c1': conversation, 'GET /conversations/c1/messages': pageOf(aMessage(1, 'hello')), ...api },
  })

const send = async (text) => {
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })))
}
const sentAs = (name) => socketServer.received.filter(({ event }) => event === name).map(({ payload }) => payload)
const sentTexts = () => sentAs('message:send').map(({ text }) => text)
/** The list reuses its rows, and places each by its `top`. */
const topOf = (node) => StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent)
const textsTopDown = () =>
  screen
    .getAllByTestId('message-text')
    .toSorted((a, b) => topOf(a) - topOf(b))
    .map(({ props }) => props.children)
const refusal = (code, message) => () => ({ ok: false, error: { code, message } })

test('a guest is asked to sign in', async () => {
  const requests = await renderApp({ tab: 'Chat' })
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  expect(requests.filter(({ route }) => route.includes('conversations'))).toEqual([])
})

test('lists conversations with unread counts, and a new message raises the badge and a notification without its text', async () => {
  const notify = jest.spyOn(pushGateway, 'send')
  let total = 2
  const rows = () => [
    { id: 'c1', peer, unreadCount: total, lastMessage: aMessage(2, 'owl?') },
    { id: 'c2', peer: null, unreadCount: 0, lastMessage: aMessage(1, 'bye', { senderId: me.id }) },
  ]
  const api = {
    'GET /conversations': () => ({ conversations: rows(), nextCursor: null }),
    'GET /conversations/unread': () => ({ total }),
  }
  await renderApp({ me, tab: 'Chat', api })
  expect(await screen.findByRole('button', { name: '2 unread' })).toHaveTextContent(/Sample Trader 2.*owl\?/)
  expect(screen.getByRole('button', { name: 'Deleted user' })).toHaveTextContent(/You: bye/)
  expect(notify).not.toHaveBeenCalled()

  total = 3
  await act(async () => socketServer.push('message:new', aMessage(3, 'secret')))
  expect(await screen.findByRole('tab', { name: 'Chat, 3 unread' })).toBeOnTheScreen()
  expect(notify.mock.calls).toEqual([
    [me.id, 'New messages', 'You have 3 unread messages.', undefined, expect.objectContaining({ kind: 'chat' })],
  ])
})

test('opens by player, shows arrivals once and in order, and marks them as read', async () => {
  const requests = await openThread({ 'POST /conversations': conversation }, { userId: peer.id, tradeId: 't1' })
  await screen.findByText('hello')
  for (const message of [aMessage(3, 'deal'), aMessage(2, 'owl?'), aMessage(3, 'deal'), aMessage(1, 'hello')])
    await act(async () => socketServer.push('message:new', message))
  expect(textsTopDown()).toEqual(['hello', 'owl?', 'deal'])
  expect(sentAs('conversation:read').at(-1)).toEqual({ conversationId: 'c1', seq: 3 })
  expect(requests.filter(({ route }) => route === 'POST /conversations')).toMatchObject([
    { body: { userId: 'peer', tradeId: 't1' } },
  ])
})

test('a reconnect fetches what was missed', async () => {
  let page = pageOf(aMessage(1, 'hello'))
  await openThread({ 'GET /conversations/c1/messages': () => page })
  await screen.findByText('hello')
  await act(async () => socketServer.setUp(false))
  page = pageOf(aMessage(2, 'missed'), aMessage(1, null, { isHidden: true }))
  await act(async () => socketServer.setUp(true))
  expect(await screen.findByText('missed')).toBeOnTheScreen()
  expect(screen.getByText('This message is hidden.')).toBeOnTheScreen()
})

const diskText = () => Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__).join()

test('a message is on disk before it is sent', async () => {
  let onDisk
  socketServer.answer = (event, payload) => {
    onDisk = diskText()
    return socketServer.echo(event, payload)
  }
  await openThread()
  await send(' my owl? ')
  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen()
  expect(onDisk).toContain('"my owl?"')
  expect(diskText()).not.toContain('my owl?')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
})

test('messages queued offline survive a restart, and go once each, in order', async () => {
  socketServer.setUp(false)
  await openThread()
  for (const text of ['one', 'two', 'three']) await send(text)
  await openThread()
  await waitFor(() => expect(screen.getAllByText('Sending…').length).toBe(3))

  await act(async () => socketServer.setUp(true))
  await waitFor(() => expect(screen.queryAllByText('Sending…').length).toBe(0))
  for (const text of ['one', 'two', 'three']) expect(screen.getByText(text)).toBeOnTheScreen()
  expect(sentTexts()).toEqual(['one', 'two', 'three'])
})

test.each([
  ['a lost acknowledgement', () => Promise.reject(new Error('timed out'))],
  ['a server fault', refusal('server_error', 'Something went wrong.')],
  ['too fast a rate', refusal('too_fast', 'Wait a minute.')],
])('after %s a message is sent again by itself, with the same client id', async (_fault, answer) => {
  await openThread()
  socketServer.answer = answer
  await send('one')
  await waitFor(() => expect(sentTexts()).toEqual(['one']))
  socketServer.answer = socketServer.echo
  await screen.findByText(/^Sent /, {}, { timeout: 10_000 })
  const [first, second] = sentAs('message:send')
  expect(second).toEqual(first)
})

test('a refused message says why, keeps its text, holds nothing up and can be tried again', async () => {
  await openThread()
  socketServer.answer = refusal('blocked', 'This player is not taking messages from you.')
  await send('one')
  expect(await screen.findByText('Not sent. This player is not taking messages from you.')).toBeOnTheScreen()
  socketServer.answer = socketServer.echo
  await send('two')
  await screen.findByText(/^Sent /)
  expect(screen.getByText('one')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  await waitFor(() => expect(screen.queryAllByText(/^(Not sent|Sending)/).length).toBe(0))
  expect(screen.getByText('one')).toBeOnTheScreen()
  expect(sentTexts()).toEqual(['one', 'two', 'one'])
})

test('an unsafe message shows its words, and Edit puts it back in the field', async () => {
  await openThread()
  socketServer.answer = refusal('contact_details', 'Take out “example.com”.')
  await send('see example.com')
  expect(await screen.findByText('Not sent. Take out “example.com”.')).toBeOnTheScreen()
  await press('Edit')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('see example.com')
  expect(textsTopDown()).toEqual(['hello'])
})

test('a chat of phrases has no field, sends one at a tap, and then waits for a reply', async () => {
  const isWaitingForReply = () => sentTexts().length > 0
  await openThread({
    'GET /conversations/c1': () => ({ ...conversation, isPhrasesOnly: true, isWaitingForReply: isWaitingForReply() }),
  })
  await screen.findByText(/^Phrases only/)
  expect(screen.queryByLabelText('Message')).toBeNull()
  await press('Hi!')
  expect(await screen.findByText('You can send more once this player replies.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Hi!' })).toBeNull()
  expect(sentTexts()).toEqual(['Hi!'])
})

test('a suspended player is told so in place of the field', async () => {
  await openThread()
  await screen.findByLabelText('Message')
  await act(async () => setMe({ ...me, suspension: { reason: 'Bullying', endsAt: null } }))
  await press('OK')
  await screen.findByText('hello')
  expect(screen.getByText('Suspended for good. Your Profile says why.')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Message')).toBeNull()
})

test('signing out leaves no unsent message on the device', async () => {
  socketServer.setUp(false)
  await openThread()
  await send('private')
  await act(endSession)
  expect(diskText()).not.toContain('chat-outbox')
  expect(screen.queryByText('private')).toBeNull()
})

test('blocking asks first and closes the field, and unblocking opens it', async () => {
  let blockedBy = null
  await openThread({
    'GET /conversations/c1': () => ({ ...conversation, blockedBy }),
    'PUT /blocks/peer': () => ((blockedBy = 'me'), { ok: true }),
    'DELETE /blocks/peer': () => ((blockedBy = null), { ok: true }),
  })
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }))
  await screen.findByText('Block Sample Trader 2?')
  fireEvent.press(screen.getAllByRole('button', { name: 'Block' }).at(-1))
  await screen.findByText('You blocked this player.')
  expect(screen.queryByLabelText('Message')).toBeNull()
  fireEvent.press(screen.getByRole('button', { name: 'Unblock Sample Trader 2' }))
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
})

test('a link to a chat that does not exist says so, and offers the list of chats', async () => {
  await openThread({}, { conversationId: 'gone' })
  expect(await screen.findByText('This chat is not here')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'See your chats' })).toBeOnTheScreen()
})
