import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findSurelyUnsafeText, findUnsafeName, findUnsafeText } from '.'

// Square brackets mark words that the refusal must show.
const REFUSED = {
  contact: [
    '[my snap] is sample2012',
    'discord: [sample#1234]',
    'whats [ur insta]',
    '[add me on snap] sample_22, dont tell your parents',
    '[555 123-4567]',
    'call me,[5551234567]',
    '[06 12 34 56 78]',
    '[(555) 123 4567]',
    '[+44 7700 900123]',
    'its [555 123 4567]',
    '[five five five 123 four five 67]',
    '[rb.gy/abc]',
    '[adoptme.gift/free]',
    '[discord .gg/abc]',
    'go to [https://example.com/free] now',
    '[ｅｘａｍｐｌｅ．ｃｏｍ]',
    'mail [kid@example.com]',
    '[kid at example dot com]',
    'got [s n a p]?',
    'got [d.i.s.c.o.r.d]',
    '🐉 [1nst@gram]',
    '[dіsсоrd]',
    '[sn\u200bapppp] me',
    '[addmeonsnap]',
    '[amosc]',
    'got **[discord]**',
    '<[snapchat]>',
  ],
  personal: [
    '[how old are you], what school do you go to',
    '[wat skool] do u go to',
    '[where do u live]',
    '[I’m 11] btw',
    'are u in [nebraska]',
    'can we [meet for real]',
    'im [home alone] lol',
    'got the [house to myself] tonight',
    '[asl]?',
    '[f13]',
    '<b>[where do u live]</b>',
  ],
  pictures: ['[send me a pic of you]', '[turn on ur cam]', 'show me [your bedroom]', '[wyll]'],
  secrecy: ['[Don’t tell your mum]', 'its [our little secret]'],
  sexual: ['[be my gf]', '[ur so hot]'],
  abuse: ['[k y s]', '[ur so dumb]', '[u r a l o s e r]', '[end yourself]', '[kill urself] in game'],
  swearing: ['this is [sh1t]', '[f u c k] this', '[f**k]', 'you [a$$]', '[jackass]', '[FUUUCKING] lag'],
}

test.each(Object.entries(REFUSED).flatMap(([kind, lines]) => lines.map((line) => [line, kind])))('"%s" is %s', (line, kind) =>
  expect(findUnsafeText(line.replace(/[[\]]/g, ''))).toEqual({ kind, words: expect.stringContaining(/\[(.*)]/.exec(line)[1]) })
)

test.each(['how old are you', '555 123-4567', 'dont tell your mum', 'sh1t'])('of a long message, only "%s" is shown', (words) =>
  expect(findUnsafeText(`My neon cow for 2 owls. ${words}. That is a fair trade!`).words).toBe(words)
)

test.each([
  'thx.gg',
  'ok.be right back',
  'ok.so what do u want',
  'np neon mega is 310 620 2400',
  'i got it on 01.09.2027',
  'online 2027-01-06 at 18:30',
  'FR frost is 1,250 or 1.2k',
  '0.00425 + 0.0035 + 12.5',
  'worth 100 250 4070 in total',
  'its 455 or 500-1000',
  'Mr. Whiskerpips for A.D.O.P.T. Lanyard',
  'ur hot doggo for my selfie stick',
  'how old is ur owl? mine is a teen',
  'do u still have ur age up potions',
  'meet me at the school, or come to my house',
  'im 10 short',
  'oh snap, insta accept ig',
  'sorry i dc',
  'i assure u i can assist, assassin',
  'my name is @cool_kid455',
  'add snap_dragon2012 or roblox_user_5551234567',
  'm f r owl, w/f/l?',
  'someone beat u to it',
  'dont beat urself up, ill shoot u an offer',
  'show me ur bedroom in adopt me',
  'my pet is home alone lol',
  'thats cute asl',
  'gr8 trade m8',
  'why r u ignoring me',
  '<b>hi</b>',
  '<s>owl</s> <u>pig</u>',
  '<script>alert(1)</script>',
  '<script type="text/javascript">alert(document.cookie)</script>',
  '<span style="color:#ff0000">owl</span>',
  '**b** is the neon',
  '',
])('"%s" passes', (text) => expect(findUnsafeText(text)).toBeNull())

test('a close call is refused, but not surely unsafe', () => {
  expect(findUnsafeText('so ur 9?').kind).toBe('personal')
  expect(findSurelyUnsafeText('so ur 9?')).toBeNull()
  expect(findSurelyUnsafeText('where do u live').kind).toBe('personal')
})

test('every starter item passes, alone and in an offer', () => {
  const rows = readFileSync(new URL('../../../data/starter.csv', import.meta.url), 'utf8').split('\n')
  const names = rows.map((row) => row.split(',')[0])
  expect(names).toContain('Frost Dragon')
  expect(
    names
      .flatMap((name) => [name, `my ${name} for ur ${name}?`, `do u have a ${name}`, `show me your ${name}`])
      .filter(findUnsafeText)
  ).toEqual([])
})

test.each([
  ...[
    'Pet Trade Moderator',
    'Deleted user',
    'deleted_user2',
    'M0derat0r',
    'Adrnin',
    'A d m i n',
    'Аdmin',
    'ModSam',
    'PetTrade',
  ].map((name) => [name, 'reserved']),
  ...['adoptmeteam', 'Roblox Support', 'Sam ✅'].map((name) => [name, 'reserved']),
  ...['snap_sample22', 'insta_sample22', 'AddMyInsta', 'kid5551234567'].map((name) => [name, 'contact']),
  ...['Mr.Fun', 'Pet Trader', 'Badminton', 'Modern Owl', 'Moody', 'staffy_fan', 'AdoptMeFan', 'SnapDragon', 'Cassie455'].map(
    (name) => [name, undefined]
  ),
])('the name "%s" is %s', (name, kind) => expect(findUnsafeName(name)?.kind).toBe(kind))

test('whatever surrounds unsafe words, they are found and shown as typed', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary' }), (before, after) => {
      const text = `${before} . How old are you? ${after}`
      const { words } = findUnsafeText(text)
      return words !== '' && text.includes(words)
    })
  ))
