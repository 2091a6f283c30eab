import { randomUUID } from 'node:crypto'

export { aPet } from '../../../../packages/core/src/testing/pets'

/** The server's answer when it holds these pets. */
export const petsReply = (pets, fields) => ({
  revision: randomUUID(),
  isWhole: true,
  pets,
  goals: [],
  removedIds: [],
  taskDays: {},
  refused: [],
  ...fields,
})
