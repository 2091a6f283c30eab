import { LinkifyIt } from 'linkify-it'

export type ContactKind = 'link' | 'email' | 'phone'

/** Endings that make a bare word a link. The full list would catch a missed space, as in "ok.so". */
const LINK_ENDINGS =
  'com net org edu gov info biz io gg co me tv ly cc tk ml ga cf gq ru cn uk de br ca au nl pl es ph eu be gl ee ai xyz app dev link site online club shop store top live fun click'

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(LINK_ENDINGS.split(' '))

/** Nine to fifteen digits in a run, or grouped as a phone number is. Lists of values ("100 250 4070", "1.25 3.675") pass. */
const PHONE_SHAPES = [
  /(^|[^\w.,])\d{9,15}(?![.,]?\d)/,
  /\+\d{1,3}[ .-]?\(?\d{1,4}\)?([ .-]?\d{2,4}){3,4}/,
  /\(\d{2,4}\)[ .-]?\d{3,4}[ .-]?\d{4}/,
  /(^|\D)[2-9]\d{2}([ .-])\d{3}\2\d{4}(?!\d)/,
  /(^|[^\d.,])0\d{1,4}([ .-]\d{2,6}){1,4}\d{2}(?!\d)/,
  /(^|\D)(\d[ .-]){9}\d/,
]

/** The first way to reach someone outside the app that a text holds. Most players are children, so these are refused. */
export const findContactDetails = (text: string): ContactKind | null => {
  const plain = text.normalize('NFKC').replace(/[\u200b-\u200d\u2060\ufeff]/g, '')
  if (/[\w.+-]@[\w-]+(\.[\w-]+)*\.[a-z]{2,}/i.test(plain)) return 'email'
  if (linkify.test(plain)) return 'link'
  return PHONE_SHAPES.some((shape) => shape.test(plain)) ? 'phone' : null
}
