import { randomUUID } from 'node:crypto'

export const aPet = (fields = {}) => ({
  id: randomUUID(),
  itemId: 'owl',
  form: 'NP',
  nickname: null,
  stage: 'newborn',
  tasks: 0,
  number: 1,
  isSpare: false,
  remindAt: null,
  repeat: null,
  pen: null,
  ...fields,
})
