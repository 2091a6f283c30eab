// A word belongs in these lists only if no trader could use it to change a count, form or side. One that is missing costs a
// question, so leave out any that is in doubt: "wrong", "more", "last", "later", "same".

/** Words that weigh up a trade or an item, or ask for an answer. */
const OPINIONS = `advice alright amazing answer attached awesome bad beautiful best better care cheap close clue comment
  completed confuse cool crazy cry curious cute deal decent demand dm done dp dumb easy enough excite expensive fair fast fav
  fave favorite favourite feedback feel felt fine good great happy hard hate help high honest how hurry hype idc idea idek idk
  insane interest judge know l like lmk loose lose love low lowball luv mad mid mind much nervous nice op opinion over overpaid
  overpay perfect pm poll popular prefer preppy pretty profit question quick rare rate realistic regret rise risk risky rude sad
  scare smart stable stupid tell tempt thought tip torn trash trend under underpaid underpay understand unfair upset urgent
  valuable value vote w win won wonder worry worse worst worth a_steal add_me an_upgrade did_it do_it dream_pet get_scammed
  go_down go_up going_down going_up gonna_miss hard_to_trade i_miss is_it is_that is_this mess_up messed_up my_dp my_dream
  my_dream_pet need_advice need_help need_opinions or_leave_it or_nah or_no or_not was_it was_that was_this which_one which_side
  worth_it yay_or_nay yes_or_no`

export const AGES = 'fg full_grown fully_grown fullgrown newborn new_born junior pre_teen post_teen teen preteen postteen aged'

/** Talk of who, where and when. It is harmless unless it is said of an item: "a cow after school". */
const CHAT = `abc above account adoptme advance age ago agree alot always amvgg animal app apparently appreciate ask b4 baby
  background bc because before beg beginner believe below biggest birthday bit blurry calc calculator cause challenge chance
  channel check close collect come confirm consider context cook current cuz day decide decision definitely dinner disagree
  discord doing done doubt dream edit elve elvebredd english ever expert explain family final find follow forever found fumble
  fun funny gaining game glad go goal goes going grind guess hack happen having hear heard heart hesitate home hope hour hub
  hunt ign ik inv inventory join kind knew lag latest laugh lean learn legit let life link list long look lot luck lucky manage
  many market massive matter message minute mobile month morning name negotiate new newbie night nobody noob obviously offline
  online overall panic panicking patient pending people phone photo pic picture ping plan play poor possible post ppl price pro
  prob probably problem progress proof proud ps quality quite react read ready real reason recent recommend reddit remember
  reply respond response rich rly roblox rush saw say scam school scream screen screenshot search sec see seem seen serious
  server shaking site sleep slight soon sound spam spelling start stop story stream stress stuck sub success such suggest super
  sure sus talk think tiktok till time title traders tried trust try unsure until update user username usual very vid video
  waiting watch week weekend weird welcome went whats when where which why wise wish work year yes a_mistake adopt_me at_least
  came_back cant_wait coming_back double_check ended_up go_first hear_me_out help_me_out if_needed im_back later_today
  never_been never_had never_traded no_one right_choice right_thing said_no saving_up says_no taking_offers they_leave
  to_downgrade to_leave to_make to_upgrade went_through wont_add`

/** The phrases among them. An underscore joins their words. */
export const HARMLESS_PHRASES = `${OPINIONS} ${CHAT}`.match(/\S+_\S+/g)!.join(' ')

const ENDINGS = 's es ed ing ings in er ers est ied ies ier iest ion ions ly fully'.split(' ')
const ANY_ENDING = new RegExp(`...(?:${ENDINGS.join('|')})$`)

/** Tests for one of some words, with any ending: "loves", "lovin", "happier", "spamming". */
export const wordTest = (list: string): ((word: { keys: string[] } | undefined) => boolean) => {
  const known = new Set(list.split(/\s+/))
  const isStem = (stem: string): boolean =>
    stem.length > 2 && [stem, `${stem}e`, `${stem}y`, stem.replace(/(.)\1$/, '$1')].some((spelling) => known.has(spelling))
  return (word) => {
    const key = word?.keys.join('_') ?? ''
    return (
      known.has(key) || (ANY_ENDING.test(key) && ENDINGS.some((end) => key.endsWith(end) && isStem(key.slice(0, -end.length))))
    )
  }
}

export const isAge = wordTest(AGES)
export const isOpinion = wordTest(`${OPINIONS} ${AGES}`)
export const isChat = wordTest(CHAT)
export const isRemark = (key: string): boolean => isOpinion({ keys: [key] }) || isChat({ keys: [key] })
