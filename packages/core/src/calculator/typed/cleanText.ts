import { VERDICT_LINE } from '../share/tradeText'
import { withoutTable } from './tables'

/** Stand in the cleaned text for the name over a pasted message, and for the number of a list's line or of a trade. */
export const SPEAKER_MARK = '\ue000'
export const NUMBER_MARK = '\ue001'

const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map(({ source }) => source).join('|'), 'gim')

const TIME = /\b\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?\b/
const DATE = /\b\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}\b/

const SPEAKER = anyOf(
  // "Sam — Today at 4:12 PM", "u/sam • 3h ago" and "cow_fan22:".
  new RegExp(`^(?:\\S+ ){1,3}(?:[—–-] (?:\\w+ at |${DATE.source},? )?|(?:today|yesterday) at )${TIME.source} *$`),
  /^\S+ [•·] \d+ ?[a-z]+\.? ago *$/,
  /^(?:\[[^\]\n]{1,30}\] ?)?(?:@[\w.]+|[a-z\d]+_\w+|[a-z]{4,}\d{2,}\w*) ?:/
)

/** "#1" starts an item's name, and is harmless as a count. */
const NUMBERING = /^ *(?:#?\d{1,2}(?:\.(?!\d)|\))|#(?!1 )\d{1,2}\b:?)|\d\)(?<=(?:^[^(\n]{0,80}|[^(\n]{80}) ..)/gm
const NUMBERED_TITLE =
  /\b(?:(?:trade|offer|deal|wfl) ?(?:#\d+|(?:\d+|one|two|three)(?= *(?:[:.)]|[-–—] |$)))|(?:option|day|part|pt|round|ep|episode|attempt) ?#?\d+)/gim

/** What says nothing about the trade, though it holds digits or letters that would read as counts and forms. */
const NOISE = anyOf(
  /~~[^~]*~~/,
  /https?:\/\/\S+|<[@#][!&]?\d+>|@[\w.]+|#(?!(?:neon|mega|[nm]?fr)\b)[a-z]\w+|\b[ru]\/(?!ride\b|fly\b)[\w-]{4,}/,
  /^(?:ign|user(?:name)?|roblox) ?: ?\S+|\bmy (?:ign|user(?:name)?) is \S+|^pov\b:?/,
  TIME,
  DATE,
  // Emoticons.
  /<\/?3+\b|(?:^|\s)>?[:;=]['-]?(?:[()[\]/|*<>]+|[dpo]\b|3+\b(?! *[a-z]))|\b[tou0][_.-][tou0]\b|>[._w]?<|\^[_.-]?\^|-[_.]-|;[-_];/,
  // Asking for a verdict.
  /\b(?:w|win)[ /,|.\\-]{1,3}(?:or )?(?:f|fair)[ /,|.\\-]{1,3}(?:or )?(?:l|lose|loss)\b\?*|\b(?:wfl(?! ?\d)|y\/n|yes\/no)\b\?*/,
  /\b(?:[wfl]|win|fair|lose|loss)(?:(?: ?[/|\\] ?| or )(?:[wfl]|win|fair|lose|loss)\b(?![:\]])){1,2}\?*/,
  /\b(?:mega|big|small|huge|tiny|slight|massive|little) (?:[wl]|win|lose|loss|op|overpay)\b(?!\/)|\b(?:no|without) adds?\b/,
  // Numbers that measure something else.
  /\([\d.,]+\)(?=:)|\b\d for \d(?= *(?:$|[^\w\s]|trade))|\b(?:1 ?(?:-|to) ?|out of )10\b(?! *[a-z])/,
  /(?:\b(?:worth|values?|val|total)\b[ :=~]*|[~≈$] ?)\d[\d.,]*k?(?= *(?:$|[^\w\s]|(?:for|and|vs)\b))/,
  /[+-]?\b\d[\d.,]* ?(?:%|\/10\b|(?:k|points?|pts|value|val|[ap]m|y\/?o|(?:sec|second|min|minute|hr|hour|day|week|month|yr|year)s?(?: old)?)\b)/,
  /\b(?:few|couple(?: of)?|one|two|three) (?:min|minute|hour|day|week|month|year)s?\b/,
  /[([][ ~]*\d+\.\d+ *[)\]]|(?:[=:-] *)?\b\d+\.\d+(?= *(?:$|[,+]|for\b))/,
  /\b(?:i['’]?m|i am|i was|age) (?:only )?(?:[6-9]|1\d)\b(?! ?x\b)(?!(?: \w+){1,3}s\b)|\b(?:from|since|in) 20\d\d\b/,
  // Bullets, rules and quotation marks at the start of a line.
  /^ *(?:>+|[•·]|\*(?![->]))(?![^\s*]+\*)(?= )|^>|^[-=_~—]{3,}$/
)

/** A server's own emoji may be a form or a pet, so those keep their names. */
const NAMED_EMOJI = /<a?:(\w+):\d+>|\B:([a-z]\w+):\B/gi

/** Flag letters and boxed letters, in which traders write forms. */
const LETTER_EMOJI = /[\u{1f150}-\u{1f169}\u{1f170}-\u{1f189}\u{1f1e6}-\u{1f1ff}]/gu

const letterOf = (emoji: string): string => {
  const code = emoji.codePointAt(0)!
  return String.fromCharCode(65 + (code >= 0x1f1e6 ? code - 0x1f1e6 : (code - 0x1f150) % 32))
}

/** The text without what chat apps and decoration add to it. */
export const cleanText = (typed: string, isTradeWord: (word: string) => boolean): string =>
  withoutTable(
    typed
      .replace(/(?:.\u0336)+/g, ' ')
      .normalize('NFKC')
      .replace(/\r\n?/g, '\n')
      .replace(/([^])\1{8,}/g, '$1'.repeat(8))
      .replace(/[\u200b\ufeff\ue000\ue001]|\ufe0f|\u20e3|\*\*+|__+|\|\||`/g, '')
      .replace(/[×✖✕]|\*(?= ?\d+ *(?:$|[^\w\s]|for\b|and\b))|(?<=\d)\*/gm, 'x')
      .replace(/\*([^\s*][^*\n]*)\*/g, '$1')
      .replace(/\bw\/o\b/gi, 'without')
      .replace(/\+ *[+?]+/g, '+ more')
      .replace(/\(\?+\)/g, '(maybe)')
      .replace(LETTER_EMOJI, letterOf)
      .replace(NAMED_EMOJI, (_, own?: string, common?: string) => (isTradeWord((own ?? common)!) ? ` ${own ?? common} ` : ' '))
      .replace(VERDICT_LINE, '')
      .replace(SPEAKER, SPEAKER_MARK)
      .replace(NUMBERED_TITLE, `?${NUMBER_MARK}`)
      .replace(NUMBERING, NUMBER_MARK)
      .replace(NOISE, (noise) => (noise.startsWith('\n') ? '\n' : ' '))
      .replace(/#(?=[a-z])/gi, '\n')
      .replace(/\bw\//gi, 'with ')
  )
