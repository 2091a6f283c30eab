import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aCatalogue, anItem } from '../../testing/items'
import { catalogue, read, show } from '../../testing/typed'
import { lineOf } from '../../trades/lines'
import { answerEntry, hasQuestions, moveEntry, readTypedList, readTypedTrade, typedLinesOf, typedSidesOf } from '../index'

test.each([
  'owl for crow',
  'OWL FOR CROW',
  'owl 4 crow',
  'owl vs. crow',
  'owl -> crow',
  'owl ➡️ crow',
  'owl = crow',
  'owl / crow',
  'owl | crow',
  'owl x crow',
  'owl\ncrow',
  'owl\r\nfor\r\ncrow',
  'Me: owl Them: crow',
  'Them: crow\nMe: owl',
  '**Me:** owl\n**Them:** crow',
  'my owl for their crow',
  'their crow for my owl',
  'crow for my owl',
  'my owl 4 ur crow',
  'offering owl lf crow',
  'lf crow, offering owl',
  'trading owl, looking for crow',
  'H: owl W: crow',
  'You give: owl\nYou get: crow',
  'Your offer: owl\nTheir offer: crow',
  'i give owl you give crow',
  'they want my owl and i get a crow',
  'someone offered me a crow for my owl',
  'should i trade my owl for a crow?? pls help',
  'crow (them) for owl (me)',
  'i got offered a crow for my owl',
  'give me a crow for an owl',
  'offered them an owl for a crow',
  'offering you an owl for a crow',
  'they want an owl, offering a crow',
  'they take my owl and give a crow',
  'she asked for my owl and offered a crow',
  'my friend offered a crow for my owl',
  "my sister's crow for my owl",
  'selling owl for crow',
  'buying crow for owl',
  'owl for crow, am i overpaying? who wins',
  'unpotted owl for non neon crow',
  'owl no fly for crow (not fr)',
  'is an owl worth a crow',
  'owl for crow big win?',
  'WFL: owl for crow',
  'w/f/l owl for crow',
  'owl for crow, win fair or lose?',
  'owl for crow is this good for me',
  '🦉 owl for crow 😭🙏',
  'full grown owl for newborn crow no adds',
  'owl for crow\nVerdict: Win (+12%)',
])('%j is an Owl for a Crow', (text) => {
  expect(read(text)).toBe('NP Owl > NP Crow')
})

test.each([
  ['fr frost + 2 ride pots for nfr owl', 'FR Frost Dragon, 2x Ride-A-Pet Potion > NFR Owl'],
  ['Me: mega neon turtle, crow x2 / Them: shadow dragon (no pot) wfl?', 'M Turtle, 2x NP Crow > NP Shadow Dragon'],
  ['two owls for 3x crow', '2x NP Owl > 3x NP Crow'],
  ['owl ×2 for crow (3)', '2x NP Owl > 3x NP Crow'],
  ['2 x owl for crow x 3', '2x NP Owl > 3x NP Crow'],
  ['2owls for crowx3', '2x NP Owl > 3x NP Crow'],
  ['4 owls 4 4 crows', '4x NP Owl > 4x NP Crow'],
  ['owl + 4 cows 4 crow', 'NP Owl, 4x NP Cow > NP Crow'],
  ['owl and 4 cows for crow', 'NP Owl, 4x NP Cow > NP Crow'],
  ['2 of their owls for my crow', 'NP Crow > 2x NP Owl'],
  ['owl and my cow for crow', 'NP Owl, NP Cow > NP Crow'],
  ['owl nfr for crow mfr', 'NFR Owl > MFR Crow'],
  ['neon fly ride owl for fly and ride crow', 'NFR Owl > FR Crow'],
  ['f/r owl for neon crow (ride)', 'FR Owl > NR Crow'],
  ['neon no potion owl for crow - fr', 'N Owl > FR Crow'],
  ['fr owl nfr crow for mfr cow', 'FR Owl, NFR Crow > MFR Cow'],
  ['owl fr crow nfr for cow', 'FR Owl, NFR Crow > NP Cow'],
  ['owl x2 crow x3 for 2 cows 3 turtles', '2x NP Owl, 3x NP Crow > 2x NP Cow, 3x NP Turtle'],
  ['owl fr 2 ride pots for owl neon crow', 'FR Owl, 2x Ride-A-Pet Potion > NP Owl, N Crow'],
  ['frost owl crow for bat dragon', 'NP Frost Dragon, NP Owl, NP Crow > NP Bat Dragon'],
  ['ssbd & awd for evil uni w/ kanga', 'NP Strawberry Shortcake Bat Dragon, NP African Wild Dog > NP Evil Unicorn, NP Kangaroo'],
  ['balloon uni for dragon frost', 'NP Balloon Unicorn > NP Frost Dragon'],
  ['batdragon for hedge hog, trex', 'NP Bat Dragon > NP Hedgehog, NP T-Rex'],
  ['snow owl for frost, fury', 'NP Snow Owl > NP Frost Dragon, NP Frost Fury'],
  ['2 huskies for dango penguins', '2x NP Husky > NP Dango Penguins'],
  ['f ox for dragon fly ride', 'F Ox > FR Dragon'],
  ['mr. whiskerpips for mr mr whiskerpips', 'NP Mr Whiskerpips > MR Mr Whiskerpips'],
  ['tio de nadal for neon bluebottle fly', 'NP Tió De Nadal > N Bluebottle Fly'],
  ['2 2d kitty for bird of paradise', '2x NP 2D Kitty > NP Bird of Paradise'],
  ['horse and carriage and owl for sun and moon earrings', 'Horse and Carriage, NP Owl > Sun & Moon Earrings'],
  ['tea for two set for three egg basket', 'Tea for Two Set > Three Egg Basket'],
  ['candy cane (pet wear) for candy cane', 'Candy Cane (Pet Wear) > Candy Cane'],
  ['adopt me snowboard 2 for 2 2022 birthday cakes', 'Adopt Me Snowboard 2 > 2x 2022 Birthday Cake'],
  ['neon black scooter for fly pot', 'Neon Black Scooter > Fly-A-Pet Potion'],
  ['Me:\n1. owl\n2. cow\nThem:\n- crow\n- parrot', 'NP Owl, NP Cow > NP Crow, NP Parrot'],
  ['owl\ncow\n\ncrow\nparrot', 'NP Owl, NP Cow > NP Crow, NP Parrot'],
  ['owl / cow for crow', 'maybe?owl, maybe?cow > NP Crow'],
  ['owl for crow and they add 2 fly pots', 'NP Owl > NP Crow, 2x Fly-A-Pet Potion'],
  ['owl for crow but i add a pair of cows', 'NP Owl, 2x NP Cow > NP Crow'],
  ['frfrost for nfrowl', 'FR Frost Dragon > NFR Owl'],
  ['lumi owl for fr sunshine turtle', 'N Owl > NFR Turtle'],
  ['owl with ride for crow with fly and ride', 'R Owl > FR Crow'],
  ['owl with ride pot for crow with fr cow', 'NP Owl, Ride-A-Pet Potion > NP Crow, FR Cow'],
  ['neon owl no ride for cow', 'N Owl > NP Cow'],
  ['zzz for owl', 'unknown?zzz > NP Owl'],
  ['fr shadw for owl', 'unknown?fr shadw > NP Owl'],
  ['giraffe hat for rainbow owl', 'unknown?giraffe hat > unknown?rainbow owl'],
  ['owl or crow for cow', 'maybe?owl, maybe?crow > NP Cow'],
  ['1.5 owl for cow', 'unknown?1.5 owl > NP Cow'],
  ['2 neon golden for owl', 'ambiguous?2 neon golden > NP Owl'],
  ['owl + ride for cow + 2', 'NP Owl, ambiguous?ride > NP Cow, unknown?2'],
  ['owl + small adds for crow and 2 adds', 'NP Owl, vague?adds > NP Crow, vague?2 adds'],
  ['ride pots for 0 owl', 'howMany?ride pots > howMany?0 owl'],
  ['2 owls x3 for crow', 'howMany?2 owls x3 > NP Crow'],
  ['fr owl (no pot) for crow', 'whichForm?fr owl (no pot) > NP Crow'],
  ['owl nfr crow for cow', 'whichForm?owl nfr, whichForm?nfr crow > NP Cow'],
  ['fr owl n crow for cow n 2 ride pots', 'FR Owl, whichForm?n crow > whichForm?cow n, 2x Ride-A-Pet Potion'],
  ["owl for crow (I'm the owl)", 'NP Owl > NP Crow'],
  ['big hat for luminous owl', 'unknown?big hat > N Owl'],
  ['neon safari egg for owl', 'notAPet?neon safari egg > NP Owl'],
  ['12 ride pots for 5 owls + 5 owls', '12x Ride-A-Pet Potion > 5x NP Owl, 5x NP Owl'],
  ['owl, crow', 'NP Owl, NP Crow > noSides?'],
  ['owl\ncrow\ncow', 'NP Owl, NP Crow, NP Cow > noSides?'],
  ['Me:\nowl\ncrow', 'NP Owl, NP Crow > noSides?'],
  ['lf owl', 'noSides? > NP Owl'],
  ['owl for crow for fr cow', 'NP Owl > NP Crow, whichSide?fr cow'],
  ['[H] fr frost [W] nfrkanga', 'FR Frost Dragon > NFR Kangaroo'],
  ['cow + 2 ride for fr batdrag', 'NP Cow, 2x Ride-A-Pet Potion > FR Bat Dragon'],
  ['cow, turtle (both fr) for owl', 'FR Cow, FR Turtle > NP Owl'],
  ['Should I trade my frost?\nMe: FR Frost\nThem: FR Owl\nis the frost worth it?', 'FR Frost Dragon > FR Owl'],
  ['Them | Me\nFR Owl | FR Crow\n | Cow x2', 'FR Crow, 2x NP Cow > FR Owl'],
  ['<:fly:12><:ride:34> owl for 🇫🇷 crow + 2️⃣ 𝐜𝐨𝐰𝐬', 'FR Owl > FR Crow, 2x NP Cow'],
  ['4 cows for neon cow', '4x NP Cow > N Cow'],
  ['lf cow/turtle', 'noSides? > maybe?cow, maybe?turtle'],
  ['1. owl for crow\n2. cow for turtle', 'NP Owl > NP Crow, otherTrade?cow for turtle'],
  ['fr bat for fr shadow', 'ambiguous?fr bat > FR Shadow Dragon'],
  ['owl + bat for crow', 'NP Owl, NP Bat > NP Crow'],
  ['owl + cow for crow, actually no cow', 'NP Owl, maybe?cow > NP Crow'],
  ['owl for crow. the owl is neon btw', 'NP Owl > NP Crow, unread?the owl is neon btw'],
  ['he said "my crow for your owl"', 'NP Crow > NP Owl, whichWay?'],
  [' wfl? 🙏 ', 'nothingFound'],
  ['https://example.com/check/1D1owlXZ', 'damagedLink'],
])('%j reads as %s', (text, reading) => {
  expect(read(text)).toBe(reading)
})

test('takes 2,000 characters and refuses more', () => {
  expect(read('owl for crow'.padEnd(2000))).toBe('NP Owl > NP Crow')
  expect(read('owl for crow'.padEnd(2001))).toBe('tooLong')
  expect(read('zzz, '.repeat(73))).toBe('tooManyItems')
  expect(read('a'.repeat(1e6))).toBe('tooLong')
})

test('takes 18 different items a side, and runs a stack on into the next slot', () => {
  const listOf = (count) => `${catalogue.items.slice(0, count).map(({ name }) => name)} for 15 ride pots`
  const { give, get } = typedSidesOf(readTypedTrade(listOf(18), catalogue))
  expect([give.length, get.map(({ qty }) => qty)]).toEqual([18, [9, 6]])
  expect(read(listOf(19))).toBe('tooManyItems')
})

test('items that share a name are all offered, unless only one has the form', () => {
  const twins = aCatalogue(anItem('Owl', 1), anItem('Kiwi', 1), anItem('Kiwi', { NP: 2 }, { id: 'kiwi-2', category: 'food' }))
  expect(readTypedTrade('kiwi for owl', twins).give[0].options).toEqual([lineOf('kiwi-2'), lineOf('kiwi')])
  expect(readTypedTrade('fr kiwi for owl', twins).give[0].line).toEqual(lineOf('kiwi', 'FR'))
})

test('a line that is moved across fills an empty side', () => {
  const moved = moveEntry(readTypedTrade('owl, crow', catalogue), 'give', 1, lineOf('crow'))
  expect([hasQuestions(moved), typedSidesOf(moved)]).toEqual([false, { give: [lineOf('owl')], get: [lineOf('crow')] }])
})

test('a list has one side, large counts and the same questions', () => {
  const list = readTypedList('My inventory:\n- FR owl x2\n- 1,250 ride pots\n- shadw\n- fr owl\n- cows\nLF: crow', catalogue)
  expect(list.map(show)).toEqual([
    '2x FR Owl',
    '1250x Ride-A-Pet Potion',
    'unknown?shadw',
    'FR Owl',
    'howMany?cows',
    'maybe?crow',
  ])
  expect(typedLinesOf(list)).toEqual([lineOf('owl', 'FR', 3), lineOf('ride-a-pet-potion', 'NP', 1250)])
  expect(typedLinesOf(readTypedList('owl\n'.repeat(1000), catalogue))).toEqual([lineOf('owl', 'NP', 1000)])
  expect(['owl\n'.repeat(1001), 'hi'].map((text) => readTypedList(text, catalogue))).toEqual(['listTooLong', 'emptyList'])
})

test('a question offers lines in the typed form and count, and an answer settles it', () => {
  const trade = readTypedTrade('2 fr shadw, adds, fr shadow for 9 ride potoin, mr wiskerpips', catalogue)
  expect(trade.give[0].options).toEqual([lineOf('shadow-dragon', 'FR', 2)])
  expect(trade.get.map(({ options }) => options.slice(0, 1))).toEqual([
    [lineOf('ride-a-pet-potion', 'NP', 9)],
    [lineOf('mr-whiskerpips')],
  ])

  let answered = answerEntry(answerEntry(trade, 'give', 0, trade.give[0].options[0]), 'give', 1, null)
  expect(hasQuestions(answered)).toBe(true)
  answered = answerEntry(answerEntry(answered, 'get', 1, null), 'get', 0, trade.get[0].options[0])
  expect(hasQuestions(answered)).toBe(false)
  expect(typedSidesOf(answered)).toEqual({
    give: [lineOf('shadow-dragon', 'FR', 3)],
    get: [lineOf('ride-a-pet-potion', 'NP', 9)],
  })
})

const pieces = `owl|crows|frost|ride pot|golden|zzz|fr|neon|no pot|2|4|x3|0|99|x|for|me:|them|my|lf|and|add|adds|,|/|(|)|->|\n|😭|of`
const jumble = fc.array(fc.constantFrom(...pieces.split('|')), { maxLength: 40 }).map((words) => words.join(' '))

test('any text gives a refusal, or lines and options of real items', () => {
  fc.assert(
    fc.property(fc.oneof(jumble, fc.string({ unit: 'binary', maxLength: 400, size: 'max' })), (text) => {
      const trade = readTypedTrade(text, catalogue)
      if (typeof trade === 'string') return ['nothingFound', 'tooManyItems'].includes(trade)
      const entries = [...trade.give, ...trade.get]
      for (const line of entries.flatMap((entry) => entry.options ?? [entry.line])) {
        expect(catalogue.byId.has(line.itemId) && line.qty >= 1).toBe(true)
      }
    }),
    { numRuns: 500 }
  )
})

test('a pet that the text names is never dropped', () => {
  const namesIn = (text) => new Set(text.match(/owl|crows|frost/g))
  fc.assert(
    fc.property(jumble, (text) => {
      const trade = readTypedTrade(text, catalogue)
      const kept = typeof trade === 'string' ? [] : [...trade.give, ...trade.get].map((entry) => entry.text)
      expect(namesIn(kept.join(' '))).toEqual(namesIn(text))
    }),
    { numRuns: 1000 }
  )
})
