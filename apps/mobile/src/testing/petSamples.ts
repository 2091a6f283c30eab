import { randomUUID } from 'node:crypto'

export const aPet = (fields) => ({
  id: randomUUID(),
  itemId: 'owl',
  form: 'NP',
  nickname: null,
  stage: 'newborn',
  tasks: 0,
  remindAt: null,
  ...fields,
})

/** The server's answer when it holds these pets. */
export const petsReply = (pets, fields) => ({
  revision: randomUUID(),
  isWhole: true,
  pets,
  removedIds: [],
  taskDays: {},
  refused: [],
  ...fields,
})
