/** What a word says about whose items follow. */
export type LabelRole = 'i' | 'my' | 'you' | 'your' | 'they' | 'their' | 'gives' | 'gets'

const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/))

const LABEL_WORDS: Record<LabelRole, string> = {
  i: 'i im id ill me',
  my: 'my mine',
  you: 'you u',
  your: 'your yours ur urs',
  they: 'they theyre them he hes she shes him someone somebody',
  their: 'their theirs thier there his her hers',
  gives: 'give gives giving gave offer offers offering offered trading traded sell selling sold have has ft',
  gets: 'get gets getting got receive receives receiving recieve gain buy buying bought want wants wanted asks asking asked lf looking',
}

export const LABELS: ReadonlyMap<string, LabelRole> = new Map(
  Object.entries(LABEL_WORDS).flatMap(([role, words]) => words.split(' ').map((word) => [word, role as LabelRole] as const))
)

/** "H: owl W: crow" is have and want, but only with the colon. */
export const LETTER_LABELS: ReadonlyMap<string, LabelRole> = new Map([
  ['h', 'gives'],
  ['w', 'gets'],
])

/** After "my" they name the other trader. */
export const OTHER_PEOPLE = wordSet('friend friends bff bffs sister sisters brother brothers cousin cousins')

/** Their "for" is part of the verb, and parts no sides. */
export const TAKES_FOR = wordSet('looking asks asking asked')

export const PIVOTS = wordSet('for vs versus worth')
export const JOINERS = wordSet('and plus with also adding but')
export const ADDS = wordSet('add adds extra extras')

export const NUMBER_WORDS: readonly string[] = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ')

/** Only a Neon has these ages. */
export const NEON_AGES = wordSet('reborn twinkle sparkle flare sunshine lumi')

/** Words that say nothing about what is traded. A pet's age is among them, since values do not depend on it. */
export const FILLERS =
  wordSet(`a an the this that it its is was been are am be do did does should would will can what think if so just
  some of in to side return exchange trade swap accept accepted decline declined said take deal adopt amp
  wfl w l who win wins won fair lose loss op overpay overpaying overpaid
  pls plz please help thanks thx ty lol omg hi hey guys yall anyone ok okay idk rn asap btw
  fg full grown fullgrown newborn junior pre post teen preteen`)

/** Fillers in "big win" and "small adds", but before a name they may be part of it. */
export const ADJECTIVES = wordSet('big small huge good bad')

/** Before "offered" they turn it round: "I got offered an owl". */
export const PASSIVES = wordSet('got get getting was been')

export const ARROW = /[>=→⇒➡➔➜➝⟶↔⇄⇆⇔⟷]|🔁|🔄|🆚|👉/u
export const SLASH = /[/|\\]/
export const ITEM_BREAK = /[,;+&.!?•➕、，]|\s[-–—]|[-–—]\s/
