import { expect, test } from 'vitest'
import { findContactDetails } from './contactDetails'

test.each([
  ['go to https://example.com/free', 'link'],
  ['join discord.gg/abc', 'link'],
  ['ｅｘａｍｐｌｅ．ｃｏｍ', 'link'],
  ['mail kid@example.com', 'email'],
  ['call 555-123-4567', 'phone'],
  ['(555) 123 4567', 'phone'],
  ['+44 7700 900123', 'phone'],
  ['07700 900123', 'phone'],
  ['5551234567', 'phone'],
])('finds the %s', (text, kind) => expect(findContactDetails(text)).toBe(kind))

test.each([
  'FR frost is 1,250 or 1.2k',
  '0.00425 + 0.0035 + 12.5',
  'worth 100 250 4070 in total',
  '100-150 points, 2 x 9',
  'Mr. Whiskerpips for A.D.O.P.T. Lanyard',
  'ok.so what do u want',
  'online 2027-01-06 at 18:30',
  'my name is @cool_kid',
])('lets "%s" pass', (text) => expect(findContactDetails(text)).toBeNull())
