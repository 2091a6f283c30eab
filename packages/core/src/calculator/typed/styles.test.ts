import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formFor, FORMS, hasQuestions, itemsKeyOf, lineOf, readTypedTrade, typedSidesOf } from '../../index'
import { catalogue } from '../../testing/typed'

const oneOf = (choices) => fc.constantFrom(...choices.split('|'))

const NICKNAMES = {
  'frost-dragon': 'frost',
  'shadow-dragon': 'shadow',
  'bat-dragon': 'bat drag',
  'evil-unicorn': 'evil uni',
  kangaroo: 'kanga',
  'african-wild-dog': 'AWD',
  'ride-a-pet-potion': 'ride pot',
  'fly-a-pet-potion': 'fly potion',
}
const FORM_WORDS = { N: 'neon', M: 'mega', F: 'fly', R: 'ride' }

const FORM_STYLES = [
  (form, name) => `${form} ${name}`,
  (form, name) => `${name} (${form})`,
  (form, name) => `${name} ${form}`,
  (form, name) => `${[...form].map((letter) => FORM_WORDS[letter]).join(' ')} ${name}`,
]

const LAYOUTS = [
  'GIVE for GET',
  'my GIVE for their GET',
  'their GET for my GIVE',
  'GIVE -> GET',
  'GIVE\nfor\nGET',
  'Me: GIVE\nThem: GET',
  'Them: GET / Me: GIVE',
  '**My offer:**\nGIVE\n\n**Their offer:**\nGET',
  '[H] GIVE [W] GET',
  'MO: GIVE TO: GET',
  'GIVE - me\nGET - them',
  'GET is theirs and GIVE is mine',
  'Them | Me\nGET | GIVE',
  'should i accept GET for GIVE?',
  'someone offered me GET for my GIVE',
  'they want my GIVE and are giving GET',
  'i gave GIVE and got GET',
  'trading GIVE lf GET',
  'i want 2 trade my GIVE for GET',
  'You give: GIVE\nYou get: GET',
]

const title = oneOf(
  '||WFL?\n|trade 2: |Trade #14\n|W/F/L pls\n|hey guys!! |Should I trade my PET?\n|Day 3 of trading 🦉\n|sam_22 — Today at 4:12 PM\n|need help asap. |@everyone '
)
const remark = oneOf(
  '|| <3| :3| xD| 😭🙏| W/F?| is it F?|\nr u ok with that|\nis the PET worth it?|\nthx 4 the help|\ni had my PET for 2 years|. not sure tho|\n#adoptme #wfl|\nwho wins?| ~~FR Cow~~'
)

const line = fc.record({
  item: fc.constantFrom(...catalogue.items.filter(({ id }) => id !== 'add')),
  form: fc.constantFrom('NP', 'FR', ...FORMS),
  qty: fc.constantFrom(1, 1, 1, 2, 3, 4, 15),
})
const side = fc.array(line, { minLength: 1, maxLength: 4 })
const style = fc.record({
  layout: fc.constantFrom(...LAYOUTS),
  withForm: fc.constantFrom(...FORM_STYLES),
  count: oneOf('N ITEM|Nx ITEM|ITEM xN|xN ITEM|ITEM (xN)'),
  joiner: oneOf(', | + | and | & '),
  isShort: fc.boolean(),
  isLowerCase: fc.boolean(),
  title,
  remark,
})

const write = (give, get, { layout, withForm, count, joiner, isShort, isLowerCase, title, remark }) => {
  const nameOf = ({ id, name }) => (isShort && NICKNAMES[id]) || name
  const textOf = ({ item, form, qty }) => {
    const formed = formFor(item, form) === 'NP' ? nameOf(item) : withForm(form, nameOf(item))
    return qty === 1 ? formed : count.replace('N', qty).replace('ITEM', formed)
  }
  const words = { GIVE: give.map(textOf).join(joiner), GET: get.map(textOf).join(joiner), PET: nameOf(give[0].item) }
  const text = (title + layout + remark).replace(/GIVE|GET|PET/g, (slot) => words[slot])
  return isLowerCase ? text.toLowerCase() : text
}

test('a known trade in any style is never silently wrong, and nine in ten need no question', () => {
  const keyOf = (lines) => itemsKeyOf(lines.map(({ item, form, qty }) => lineOf(item.id, formFor(item, form), qty)))
  const numRuns = 1000
  let asked = 0
  fc.assert(
    fc.property(side, side, style, (give, get, chosen) => {
      const text = write(give, get, chosen)
      const trade = readTypedTrade(text, catalogue)
      if (hasQuestions(trade)) asked++
      else expect(Object.values(typedSidesOf(trade)).map(itemsKeyOf), text).toEqual([give, get].map(keyOf))
    }),
    { numRuns }
  )
  expect(asked / numRuns).toBeLessThan(0.1)
})
