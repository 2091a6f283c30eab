import { randomUUID } from 'node:crypto'

export const aPet = (fields = {}) => ({
  id: randomUUID(),
  itemId: 'owl',
  form: 'NP',
  nickname: null,
  stage: 'newborn',
  tasks: 0,
  remindAt: null,
  ...fields,
})
