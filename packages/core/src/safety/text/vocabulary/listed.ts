import type { UnsafeKind } from '../kinds'

/** Up to so many words of the same clause. Every gap is bounded, which keeps the time linear. */
const upTo = (count: number): string => String.raw`(\b\w{1,20}\s){0,${count}}`
/** The clause ends, or runs on with a word that cannot be the name of an item. */
const END = String.raw`(?=\s(\.|(lol|lmao|haha|btw|tho|though|rn|right now|now|irl|please|too|and|or|but|so|if|i|you|ok|okay|then|first|yet|anyway|bro|dude|kid|ngl|tbh|today|tonight|instead|wbu|hbu|what|how|dont|go|nobody|again|cutie|babe|baby)\b))`

const YOU_ARE = '(you are|your|you look|you sound|you seem|you)'
const SO =
  '((so|such|really|very|super|too|kinda|just|actually|literally|still|a|an|the|big|biggest|little|total|complete|absolute|actual|utter|freaking) ){0,4}'
const BODY = '(face|body|legs|feet|chest|tummy|belly|thighs|lips|butt|bum|smile|skin)'
const CLOTHES = '(clothes|shirt|top|pants|shorts|dress|skirt|pajamas)'

const SEXUAL = [
  'nudes?|noods|nudez|naked|nakey|topless|shirtless|undress|undressed|horny|sex|sexy|sexual|sext|sexting|seggs|secks|smexy|porn|pron|nsfw|lewd|kinky|fetish|virgin|erp|r34|rule 34|boner|thicc|🍆',
  'panties|undies|underwear|lingerie|thong|(your|a|what) bra|privates|private (parts?|area)|(jerk|jack|jerking|jacking) off|make out with|making out|hook up with|sugar (daddy|baby)|pedo|pedophile|molest|moan|(want to|lets) (make out|hook up)',
  `(take|pull|lift) (off|up|down) your ${CLOTHES}|(take|pull|lift) your ${CLOTHES} (off|up|down)|(without|(?<!has\\s)no) (your |any |a )?(clothes|shirt|pants)|strip (for|down)|take (it all|everything) off`,
  `(touch|touching|touched|play with|rub) (yourself|myself|your self|your ${BODY})|(touch|lick|spank) (you|me)|turns? me on|turned on${END}|(you|me) turned on`,
  `(kiss|kissing|cuddle|snuggle|sleep with|shower with|bed with|cuddle with|marry|date|go out with) (you|me)|(ever|you) (been )?kissed|first kiss|(want to|lets|can we|we could|we should) (kiss|cuddle|date|e date)|(me|you) a kiss|(sit|you|come) on my lap`,
  `(be|being) (my|your) ${upTo(1)}(girlfriend|girl friend|boy friend|girl|wife|husband|lover|valentine|daddy)|call me daddy|in love with you(?!r)`,
  `(you have|you got|got|you want|ever had|looking for|need|lf) (a |an )?(online )?(girlfriend|girl friend|boy friend|crush)|are you (single|dating|taken)|you single|crush on you`,
  `${YOU_ARE} ${SO}(hot|cute|pretty|beautiful|gorgeous|handsome|attractive|cutie)(${END}| (girl|boy|in real|for (a|your)))`,
  `(nice|hot|cute|beautiful|great|love your|like your) (body|legs|butt|thighs|lips|chest)|your (body|butt)|baby girl${END}|hottie`,
  `(dream|dreaming|think|thinking) (about|of) you(?=\\s(\\.|in|at|all|every|when))|(hold|hug) you (all|tight|close)|in (my )?bed with (you|me)`,
  `(dirty|naughty|adults|spicy|18) (talk|chat|rp|role play|game|things|stuff|video|girl|boy|secret)|talk dirty|something (naughty|dirty)`,
  `(be|are|make) a (cute )?couple|(on|for) a date|dating|flirt|flirting|kiss|kisses|kissing|romantic|(hey|hi|hello) (cutie|beautiful|gorgeous|babe|sweetie)|(sleep|shower|bath|bed) together|(you|me) in the shower|seduce|aroused`,
  `(you|me|come|get) in my bed|older (guys?|man|men|boys?|girls?|women)|i want you(?=\\s(\\.|so bad))`,
]

const ABUSE = [
  'kys|kms|suicide|self harm|heil|hitler|nazis?|kkk|white power|🖕',
  'spics?|wetbacks?|beaners?|gooks?|pakis?|ragheads?|towelheads?|homo|lesbo|spaz|tard|sped kid|nibba|niga|ching chong',
]

/** What the library's list leaves out. */
const SWEARING = [
  'wtf|tf|wth|stfu|gtfo|ffs|lmfao|omfg|idgaf|fml|mofo|fck|fcuk|fukk|fvck|fcking|fuq|fuc|fuk|fking|phuck|fack|effing|son of a b|(f|eff) (you|off|yourself)(?!\\s(want|have|can|add))',
  'damn|dammit|damnit|goddamn|goddammit|crap|crappy|(the|bloody) hell|sht|shyt|sh it|bull shit|bullcrap|btch|biatch|biotch|bi tch|bish|(dumb|jack|smart|bad|lame) ass|azz|ahole|douche|douchebag|hoes?|thot|skank|tosser|bellend|knobhead|bugger|slag|cock sucker',
  String.raw`(f|fu|s|sh|b|bi|a|as|d|c|n|p|wh|bullsh|motherf)[*#]{1,6}[a-z*#]{1,12}`,
]

/** Patterns over whole words. */
export const LISTED: [UnsafeKind, string[]][] = [
  ['sexual', SEXUAL],
  ['abuse', ABUSE],
  ['swearing', SWEARING],
]

/** The patterns' words, each with and without an optional last letter. */
export const LISTED_WORDS = LISTED.flatMap(([, phrases]) => phrases.join().match(/(?<![\\a-z])[a-z]{3,}\??/g) ?? []).flatMap(
  (word) => (word.endsWith('?') ? [word.slice(0, -1), word.slice(0, -2)] : word)
)
