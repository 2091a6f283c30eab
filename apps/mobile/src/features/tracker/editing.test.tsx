import { MAX_GROWTH_UNDOS } from '@pet-trade/core'
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { changeMyItems } from '@/features/my-items'
import { goTo } from '@/lib/navigation'
import { hideToast } from '@/lib/toasts'
import { refusal } from '@/testing/fakeApi'
import { aPet, petsReply } from '@/testing/petSamples'
import { press } from '@/testing/press'
import { aPlayer, renderApp } from '@/testing/renderApp'
import { logGrowth, undoGrowth } from './logGrowth'
import { usePetQueue } from './store'
import { syncPets } from './syncPets'

const HOOT = aPet({ nickname: 'Hoot', stage: 'junior', tasks: 4 })

/** Opens Hoot's screen. Edits wait until the returned function sends them, and `answer` replies to each batch. */
const openHoot = async (answer) => {
  const batches = []
  let isUp = false
  const receive = ({ body }) => {
    if (!isUp) throw new Error('offline')
    batches.push(body.edits)
    return answer(body.edits)
  }
  await renderApp({
    me: aPlayer({ isPro: true }),
    open: ['Pet', { id: HOOT.id }],
    api: { 'GET /pets': petsReply([HOOT]), 'POST /pets/edits': receive },
  })
  return async () => {
    isUp = true
    await act(syncPets)
    isUp = false
    expect(usePetQueue.getState().edits).toEqual([])
    return batches
  }
}

test('the edit form saves only what was changed, and returns to the pet', async () => {
  const send = await openHoot(() => petsReply([{ ...HOOT, nickname: 'Professor' }]))
  await press('Edit')
  fireEvent.changeText(await screen.findByLabelText('Nickname (optional)'), ' Professor ')
  await press('Save')

  await screen.findByText('Changes saved')
  expect(screen.queryByLabelText('Nickname (optional)')).toBeNull()
  expect(screen.getByRole('heading', { name: 'Professor' })).toBeOnTheScreen()
  expect((await send()).flat().map(({ edit }) => edit)).toEqual([
    { type: 'change', petId: HOOT.id, fields: { nickname: 'Professor' }, was: { nickname: 'Hoot' } },
  ])
})

test('a pet stays “Never trade” when its form changes', async () => {
  await openHoot()
  await act(async () => changeMyItems([{ itemId: HOOT.itemId, form: HOOT.form, isLocked: true }]))
  await press('Edit')
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Neon' }))
  await press('Save')
  await screen.findByText('Changes saved')
  await act(async () => goTo('MyItems'))
  expect(await screen.findByRole('checkbox', { name: /^Never trade N\w* Owl/ })).toBeChecked()
})

test('undoing a delete brings the pet back with its progress', async () => {
  const send = await openHoot(() => petsReply([HOOT]))
  await press('Delete')
  await screen.findByText('What do you want to make?')
  await press('Undo')

  expect(await screen.findByText(/^Junior · 4\//)).toBeOnTheScreen()
  const [[removal, undo]] = await send()
  expect(undo).toMatchObject({ undoes: removal.id, series: { id: removal.series.id, number: removal.series.number + 1 } })
})

test('the arrow offers no more undos than the server keeps', async () => {
  await openHoot()
  await screen.findByText(/^Junior · 4\//)
  await act(async () => {
    for (let tap = 0; tap <= MAX_GROWTH_UNDOS; tap++) logGrowth(HOOT.id, { type: 'log', petId: HOOT.id, tasks: 1 })
    for (let tap = 0; tap < MAX_GROWTH_UNDOS; tap++) undoGrowth(HOOT.id)
  })
  expect(screen.getByText(/^Junior · 5\//)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled()
})

test('a pet that is set to Full Grown is no longer the one growing now', async () => {
  await openHoot()
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Full Grown' }))
  await press('All pets')
  expect(screen.getByText('1 grown pet')).toBeOnTheScreen()
  expect(screen.queryByText('Growing now')).toBeNull()
})

test('an edit that the server refuses is taken back, and reported by name until that is read', async () => {
  const send = await openHoot(([{ id }]) => petsReply([], { refused: [{ id, reason: 'gone' }] }))
  await press('+1 task')
  await screen.findByText(/^Junior · 5\//)
  await send()

  expect(screen.getByText('This pet is not in your tracker')).toBeOnTheScreen()
  act(hideToast)
  await press('All pets')
  const report = await screen.findByText('A change to Hoot was not saved. That pet has been deleted or combined.')
  await press('Got it')
  expect(report).not.toBeOnTheScreen()
})

test('an edit that the server cannot read is dropped alone', async () => {
  const send = await openHoot((edits) =>
    edits.some(({ edit }) => edit.tasks === 5) ? refusal(400, 'invalid', 'Not readable.') : petsReply([{ ...HOOT, tasks: 5 }])
  )
  await press('+5 tasks')
  await press('+1 task')
  await screen.findByText(/^Junior · 10\//)

  expect((await send()).map((batch) => batch.map(({ edit }) => edit.tasks))).toEqual([[5, 1], [5], [1]])
  expect(screen.getAllByText('A change to Hoot was not saved. Not readable.')[0]).toBeOnTheScreen()
  await waitFor(() => expect(screen.getByText(/^Junior · 5\//)).toBeOnTheScreen())
})
