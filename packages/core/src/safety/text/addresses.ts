import type { Span } from './kinds'
import { spanOf } from './plainText'

const NAME = String.raw`(?<![\w-])[\w-]{1,63}`
const PATH = String.raw`(/\S{0,80})?`
const SPELT_DOT = String.raw`( dot | d0t | ?[([{<] ?(dot|\.) ?[)\]}>] ?)`

/** Endings that are no word, so they make a link of anything. */
const SURE_ENDING = '(com|c0m|net|org|edu|gov|biz|io|ly|xyz|co|cc|tk|ml|cf|gq|gy|ru|cn|uk|de|br|ca|au|nl|ph|eu)'
/** Endings that also follow a missed space, as in "thx.gg". They need a name that looks like a site's. */
const WORD_ENDING = '(gg|tv|app|dev|link|site|online|club|shop|store|top|live|fun|click|gifts?|info|vip|lol(?=/))'
const SITE_NAME = String.raw`(?=[\w-]{0,40}(free|robux|rbx|blox|adopt|pets?[a-z]{3}|[a-z]{3}pets|claim|[a-z]-[a-z])|[a-z]{10})${NAME}`
/** "ok.fly/ride" and "hi.win/lose" are not paths. */
const TRADE_WORD = '(n?fr?|mfr?|[nm]r|np|fly|ride|neon|mega|win|fair|lose|yes|and|adds?|pets?|lf)'

const ADDRESS = new RegExp(
  [
    String.raw`\b(h[tx]{2}ps? ?:? ?//|www ?\.(?=\s?\w))\s?\S{0,80}`,
    String.raw`(?<![\w.+-])[\w.+-]{1,64}(@| @ | ?[([{]at[)\]}] ?)[a-z][\w-]{0,62}(\.| \. |${SPELT_DOT})[a-z]{2,12}\b`,
    String.raw`(${NAME} at )?${NAME}${SPELT_DOT}(${SURE_ENDING}|${WORD_ENDING}|me|be|ee)\b${PATH}`,
    String.raw`${NAME}( ?\.${SURE_ENDING}| \. ${SURE_ENDING}|[.,] ?(com|org)(?! (to|here|on|back)\b))\b${PATH}`,
    String.raw`${SITE_NAME}\.${WORD_ENDING}\b${PATH}`,
    String.raw`${NAME}(?<!\b\d{1,9})\.(?!${TRADE_WORD}/)([a-z]{2,3}|${WORD_ENDING})/[\w@]\S{0,80}`,
    String.raw`${NAME} ?[. ] ?(com|gg|ly|gy|ee) ?(/|slash) ?\w\S{0,80}`,
    String.raw`\bgg/\w{3,40}`,
    String.raw`\b\d{1,3}(\.\d{1,3}){3}[:/]\S{1,80}`,
    String.raw`${NAME}(?<=[a-z_]\d{0,9})#\d{4}\b`,
  ].join('|')
)

/** A link, an e-mail address or a name with its #tag, also when spaced out or spelt out. */
export const findAddress = (plain: string): Span | null => spanOf(ADDRESS.exec(plain))
