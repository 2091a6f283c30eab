import { act, fireEvent, screen } from '@testing-library/react-native'
import { refusal } from '@/testing/fakeApi'
import { aPlayer, renderApp } from '@/testing/renderApp'

const me = aPlayer({ role: 'moderator' })
const AT = '2027-01-01T00:00:00Z'
const REPORT = {
  id: 'r1',
  gameUsername: 'sly_fox',
  description: null,
  status: 'pending',
  imageUrls: [],
  createdAt: AT,
  reporter: { accountDays: 2, confirmed: 0, rejected: 4, pending: 1 },
  named: [],
}
const CASE = {
  id: 'c1',
  kind: 'message',
  status: 'open',
  author: null,
  text: 'mean words',
  personId: 'p1',
  lines: [{ text: 'mean words', role: 'reported' }],
  earlierCases: [],
  trade: null,
  reasons: [{ reason: 'mean', count: 1 }],
  openedAt: AT,
}

const press = async (name) => {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}

test('a player who opens the hub gets nothing', async () => {
  const requests = await renderApp({ me: aPlayer(), open: ['Moderation'] })
  expect(await screen.findByText('Only moderators can open this')).toBeOnTheScreen()
  expect(requests.filter(({ route }) => route.includes('moderation'))).toEqual([])
})

test('the hub counts what is waiting, and a hidden message leaves its queue', async () => {
  const cases = [CASE]
  const api = {
    'GET /moderation/waiting': { scamReports: 0, cases: 1 },
    'GET /moderation/cases': () => ({ cases: [...cases], nextCursor: null }),
    'POST /moderation/cases/c1/hide': () => (cases.pop(), { ok: true }),
  }
  await renderApp({ me, api, open: ['Moderation'] })
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen()
  await press(/Reported in the app/)
  expect(await screen.findByText('mean words')).toBeOnTheScreen()
  expect(screen.getByText('Deleted user')).toBeOnTheScreen()
  await press('Hide')
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen()
})

test('confirming asks first, and says so when another moderator was quicker', async () => {
  const reports = [REPORT]
  const api = {
    'GET /moderation/reports': () => ({ reports: [...reports], nextCursor: null }),
    'POST /moderation/reports/r1/decision': () => (
      reports.pop(),
      refusal(409, 'already_decided', 'That report is now rejected.')
    ),
  }
  const requests = await renderApp({ me, api, open: ['ScamQueue'] })
  expect(await screen.findByText(/joined 2 days ago.*4 rejected/)).toBeOnTheScreen()
  await press('Confirm')
  await press('Cancel')
  await press('Confirm')
  await press('Confirm report')
  expect(await screen.findByText('That report is now rejected.')).toBeOnTheScreen()
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen()
  expect(requests.filter(({ route }) => route.endsWith('decision'))).toMatchObject([
    { body: { from: 'pending', to: 'confirmed' } },
  ])
})

test('the author of a case can be suspended after deleting their account, but not without a reason', async () => {
  const record = { personId: 'p1', accounts: [], suspension: null, cases: [] }
  const api = {
    'GET /moderation/cases': { cases: [CASE], nextCursor: null },
    'GET /moderation/players/p1': () => ({ ...record }),
    'POST /moderation/players/p1/suspend': () => ((record.suspension = { reason: 'Bullying', endsAt: null }), { ok: true }),
  }
  const requests = await renderApp({ me, api, open: ['CaseQueue'] })
  await press('Moderate Deleted user')
  expect(await screen.findByRole('button', { name: 'Suspend' })).toBeDisabled()
  fireEvent.press(screen.getByRole('radio', { name: 'For good' }))
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Bullying')
  await press('Suspend')
  await press('Suspend player')
  expect(await screen.findByRole('button', { name: 'Lift suspension' })).toBeOnTheScreen()
  expect(requests.filter(({ route }) => route.endsWith('suspend'))).toMatchObject([{ body: { reason: 'Bullying', days: null } }])
})
