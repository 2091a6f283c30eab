import fc from 'fast-check'
import { mergeMessages, threadRowsOf } from './threadRows'

const aMessage = (seq, fields) => ({ id: `m${seq}`, seq, senderId: 'me', sentAt: '2027-01-01T12:00:00Z', ...fields })

test('however a fetch and arrivals overlap, each message shows once, in order', () => {
  const seqs = [1, 2, 3, 4, 5, 6, 7, 8]
  fc.assert(
    fc.property(fc.nat(8), fc.shuffledSubarray(seqs, { minLength: 8 }), (fetchedCount, arrived) => {
      const fetched = seqs.slice(0, fetchedCount).reverse()
      expect(mergeMessages(fetched.map(aMessage), arrived.map(aMessage))).toEqual(seqs.map(aMessage))
    })
  )
})

test('a time shows once for what one player sends in one minute', () => {
  const later = { sentAt: '2027-01-01T12:01:00Z' }
  const messages = [aMessage(1), aMessage(2), aMessage(3, later), aMessage(4, { ...later, senderId: 'peer' })]
  expect(threadRowsOf(messages, [], 'me').map(({ endsRun }) => endsRun)).toEqual([false, true, true, true])
})

test('a message that was stored but not acknowledged shows once, and the other player cannot pass for it', () => {
  const messages = [aMessage(1, { clientId: 'a' }), aMessage(2, { clientId: 'b', senderId: 'peer' })]
  const rows = threadRowsOf(messages, [{ clientId: 'a' }, { clientId: 'b' }], 'me')
  expect(rows.map(({ key }) => key)).toEqual(['m1', 'm2', 'b'])
})
