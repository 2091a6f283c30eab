import fc from 'fast-check'
import { expect, test } from 'vitest'
import starter from '../../data/starter.json'
import { PHRASES } from './phrases'
import { findScamLine, SCAM_KINDS } from './scamLines'

const SCAMS = {
  goFirst: [
    'You go first',
    'u go 1st',
    'ok but u gotta go frist',
    'YOU GO FIRSTTT!!!',
    'y0u g0 f1rst',
    'ｕ ｇｏ ｆｉｒｓｔ',
    'no u first',
    'no you go first',
    'im not a scammer u go first',
    'can u go first pls',
    'gimme ur owl first',
    'giv me the frost first then i give',
    'wanna do a trust trade?',
    'trusttrade anyone',
    'dont worry its just a trust test',
    'i’ll give it back i swear',
    'give me ur owl, and then ill give u mine',
    'if u trust me give me ur best pet',
    'i got scammed before so u go first',
  ],
  addAfter: [
    "I'll add after",
    'ill add the rest aftr',
    'i will give u the crow in the next trade',
    'rest in 2nd trade',
    'just accept and ill add',
    'accept now and u get the pots later',
    'after this trade ill give u my crow too',
  ],
  failTrade: ['lets do a fail trade', 'failtrade for a vid?', 'the trade will fail dw', 'ill decline at the last second'],
  switch: ['dont bother checking just accept', 'it glitched, same trade just accept', 'hurry up and accept'],
  screenshot: ['my screenshot says ur winning', 'no need to check values'],
  fakeStaff: [
    'im an admin',
    'I am a real adopt me mod',
    'my dad works at roblox',
    'give it or u will get banned',
    'im from the adopt me team',
  ],
  outsideTrade: [
    'cross trading?',
    'selling for robux',
    'ill give u 5k bobux',
    'my mm2 godly for ur owl',
    'ill pay $20',
    'do u have cashapp',
    'free robux',
    'no scam cross trade',
    '£5 for ur crow',
    'i dont cross trade often. cross trade?',
  ],
  borrow: ['can i borrow ur frost', 'lemme dupe it', 'i can duplicate ur pets'],
  middleman: ['my friend can be the middleman', 'lets use a middle man', 'im a trusted midman', 'my cousin will hold the pets'],
  makeNeon: ['give me ur cows and ill make them neon', 'i can turn ur owls into a mega', 'lemme age them up for u'],
  account: ['whats ur password', 'let me log into ur acc', 'send me your verification code'],
}

test.each(Object.entries(SCAMS).flatMap(([kind, lines]) => lines.map((line) => [line, kind])))('"%s" is %s', (line, kind) =>
  expect(findScamLine(line)).toBe(kind)
)

test.each([
  'this is my first trade',
  'thank you! first time getting a neon',
  'i saw you first',
  'give me a sec first',
  'send me an offer first',
  'give me first dibs',
  'send me your user first',
  'give me ur roblox name first',
  'ill send the offer later',
  'ill send u a friend request later',
  'ill add you later',
  'ill give u 5 stars after',
  'no middleman',
  'we dont need a middleman',
  'i need one more cow and ill make them neon',
  'I go first in line',
  'no trust trades',
  'NO cross trading or trust trades',
  'i dont do trust trades',
  'trust trades are scams',
  'not for robux',
  'not selling for real money',
  'never give me your password',
  'ill add a ride pot',
  'i can add after school',
  'can you add? its a small lose',
  'i trust you, good trade',
  'the trade failed, rejoin',
  'im a mod in my discord server',
  'im a model student',
  'i bought it for 500 robux',
  'the fly potion is 295 robux',
  'do you play mm2',
  'i forgot my password',
  'i have a dupe owl',
  'he asked me to trust trade so i blocked him',
  'cross trading gets u banned',
  'lf robux pets',
  'trade me ur cow so i can make a neon',
  'dont forget to check the trade',
  'thanks for accepting so fast',
  'FR frost for 2 owls, 1st offer gets it',
  '',
])('"%s" raises no alarm', (line) => expect(findScamLine(line)).toBeNull())

test('no ready-made phrase or item name raises an alarm', () => {
  const offers = starter.columns.names.map((name) => `my ${name} for ur ${name}`)
  expect([...Object.values(PHRASES).flat(), ...offers].filter(findScamLine)).toEqual([])
})

test('any text gets an answer', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 1000 }), (text) => [null, ...SCAM_KINDS].includes(findScamLine(text)))
  ))
