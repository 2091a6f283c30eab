import { AGES, HARMLESS_PHRASES } from './remarks'

/** The words that name no count, form or side, by how they bind. An underscore joins the words of a phrase. */
const TALK = {
  /** May stand inside an item: "2 of the full grown owls". Values do not depend on age. */
  glue: `a an the of ${AGES}`,

  /** Glue before an item, and a remark elsewhere. */
  describing: `pet this that these those some any good nice cute cool pretty beautiful lovely precious beloved ugly new old first spare
    fav fave favorite favourite amazing awesome bad decent random preppy legendary rare whole entire high_tier mid_tier low_tier`,

  /** May stand anywhere, and says nothing. */
  filler: `wfl pls plz pl please thanks thank_you thank_u thx ty tysm tia lol lmao lmfao haha hahaha hehe omg hi hii hey
    hello yo guys yall everyone everybody chat bro bruh dude man ok okay k um uh hm hmm eh oh ah ugh yay wow yeah yea
    yep so well like just really rlly literally actually honestly basically finally currently already still even kinda totally
    rn right_now now today todays tonight yesterday earlier recently asap btw tbh ngl imo fyi ig istg lowkey fr_fr frfr for_real 4_real no_cap ong
    tho though too as_well then so_far anyway anyways 2day atm smh oof yikes rip gg aw aww ahh xd uwu ily qty
    quantity in_return in_exchange in_total last_night last_week this_morning the_other_day at_all yet sm the_one only wait sorry sry no_way you_all u_all
    oml yk tf damn either_way`,

  /** Joins a trader to what they do: "they are going to give". */
  link: `to in on at by from up away back side do does did will gonna going_to wanna want_to wants_to wanted_to need_to needs_to have_to
    has_to looking_to trying_to tryna about_to willing_to be been being am what here heres but while whereas`,
  copula: 'is are was were its thats theres looks seems',

  /** What follows may not be so. */
  hedge: 'should shld shud would would_be wld could can may might shall if whether wyd',

  /** Talk about the trade. It ends what was being said, so "they think owl" does not make the owl theirs. See `remarks.ts`. */
  remark: `${HARMLESS_PHRASES} it this_one about than as since after lost upgrade upgraded downgrade downgraded finished`,
}

const OTHER_PEOPLE = 'friend bff bestie bsf sister sis brother cousin mom mum dad son daughter'
  .split(' ')
  .map((person) => `${person} ${person}s my_${person} my_${person}s`)
  .join(' ')

/** The words that shape a trade, by what they do. An underscore joins the words of a phrase. */
const TRADE_WORDS = {
  i: 'i im id ill ive me myself we',
  you: 'you u youre youll youd',
  they: `they theyre theyd theyll theyve them he hes hed she shes him someone somebody some1 sm1 smn anyone anybody any1 who whos
    person guy girl kid player trader other_person other_side other_player other_trader other_guy buyer`,
  friend: `${OTHER_PEOPLE} my_best_friend my_bro`,
  my: 'my mine mines mo our',
  your: 'your yours ur urs',
  their: 'their theirs thier thiers there his her hers someones somebodys persons',
  gives: `give gives giving givin gave giv offer offers offering offered offerd ofer trade trades trading traded swap swapping swapped
    sell sells selling sold pay pays paying paid put puts putting ft uft for_trade wtt wts getting_rid_of got_rid_of tradeing
    ofered oferred offerred offerin send sends sending sent proposed showed showing`,
  gets: `get gets getting gettin got receive receives receiving received recieve recieving recieved gain buy buying bought gimme
    recived can_i_have could_i_have
    acc accept accepts accepting accepted decline declined declining reject rejected take takes taking took turn_down turned_down
    say_yes_to said_yes_to say_no_to said_no_to got_offered get_offered getting_offered was_offered been_offered being_offered
    am_offered im_offered was_given got_an_offer have_an_offer got_a_offer got_offer received_an_offer`,
  has: 'have has had own owns',
  wants: `want wants wanted wanting need needs lf iso wtb seeking looking_for looking_4
    hoping_for trying_to_get tryna_get wish_i_had asked_me_for ask_for asks_for asked_for asking_for asking`,
  adds: 'add adds adding added throw_in throws_in threw_in throwing_in',
  says: 'said says saying told wrote messaged texted dmed asked asks',
  dream: 'my_dream_pet my_dream dream_pet my_dp dp',

  pivot: 'for fo fer vs versus against worth equal equals enough_for',
  plus: 'and nd plus with also amp another as_well_as along_with including',
  all: 'both all each everything every',
  /** Things that have no value of their own. */
  vague: 'extra extras pets items stuff things others etc legendaries legs robux rbx bucks money cash',

  /** These put in doubt whether the item beside them is in the trade. */
  not: `no not non never without wo except minus dont doesnt didnt wont isnt arent wasnt havent hasnt couldnt shouldnt cannot aint cant wouldnt nft keep keeping kept
    maybe either any_of pick choose worth_of`,
  or: 'or instead rather what_about how_about otherwise replace replaced replacing',
}

export type WordType = keyof typeof TRADE_WORDS | keyof typeof TALK

export const MAX_VOCABULARY_WORDS = 3

export const VOCABULARY: ReadonlyMap<string, WordType> = new Map(
  Object.entries({ ...TALK, ...TRADE_WORDS }).flatMap(([type, words]) =>
    words.split(/\s+/).map((word) => [word, type as WordType] as const)
  )
)

const NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
  eighteen nineteen twenty`

/** A count of 0 is asked about. */
export const COUNT_WORDS: ReadonlyMap<string, number> = new Map([
  ...NUMBERS.split(/\s+/).map((word, count) => [word, count] as const),
  ...Object.entries({
    pair: 2,
    double: 2,
    doubled: 2,
    twice: 2,
    triple: 3,
    dozen: 12,
    couple: 0,
    few: 0,
    several: 0,
    multiple: 0,
    half: 0,
  }),
])
