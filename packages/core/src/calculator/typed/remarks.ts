// A word belongs in these lists only if no trader could use it to change a count, form or side. One that is missing costs a
// question, so leave out any that is in doubt: "wrong", "more", "last", "later", "same".

/** Words that weigh up a trade or an item, or ask for an answer. */
const OPINIONS = `adore advice alright amazing answer attached awesome bad beautiful best better care cheap close clue comment
  completed confuse cool crazy cry curious cute deal decent demand dm done dp dumb dunno easy enough excite expensive fair fast
  fav fave favorite favourite feedback feel felt fine good great greedy happy hard hate help high honest how htt hurry hype idc
  idea idek idk idm insane interest judge know l like lmk loose lose love low lowball luv mad mid mind much nervous nice
  obsessed op opinion over overpaid overpay perfect pm poll popular prefer preppy pretty profit question quick rare rate
  reasonable regret rise risk risky rude sad scare smart solid special stable stupid suck tell tempt terrible thought tip torn
  tough trash trend ugly under underpaid underpay understand unfair upset upvote urgent valuable value vote w win won wonder
  worry worse worst worth a_downgrade a_steal add_me an_upgrade are_dropping did_it do_it dream_pet easy_to_trade get_scammed
  go_down go_up going_down going_up gone_down gone_up gonna_miss hard_to_trade i_miss is_dropping is_it is_that is_this mess_up
  messed_up my_dp my_dream my_dream_pet need_advice need_help need_opinions or_leave_it or_nah or_no or_not was_it was_that
  was_this went_down went_up which_one which_side why_not worth_it y_n yay_or_nay yes_or_no`

export const AGES = 'fg full_grown fully_grown fullgrown newborn new_born junior pre_teen post_teen teen preteen postteen aged'

/** Talk of who, where and when. It is harmless unless it is said of an item: "a cow after school". */
const CHAT = `abc above account adoptme advance afk age ago agree alert alot always amvgg animal annoy app apparently appreciate
  ask ate b4 baby background bc because before beg beginner believe below besties biggest bio birthday bit blurry bored brb bye
  calc calculator cause challenge chance channel check christmas close collect come community compare confirm congrats consider
  context convince cook coz current cuz day dead decide decision def definitely defo depend desperate dinner disagree discord
  doing done doubt dream during dying edit elve elvebredd english enjoy event eventual ever expect expert explain family final
  find follow forever found fumble fun funny future fyp gaining game generous genuinely glad glitch go goal goes going goodbye
  gotta grateful grind gtg guess hack halloween happen having hear heard heart hesitate home hope hour however hub hunt
  hypothetical ign ik info inv inventory join journey kind knew lag lately latest laugh lean learn legit let life link list
  lobby long look lot luck lucky manage many market massive matter meet message met minute mobile month morning myself name new
  newbie night nobody noob notice obviously official offline often online overall panic panicking patient pending people
  personally phone photo pic picture ping plan play poor possible post potential ppl pressure price pro prob probably problem
  progress prolly proof proud ps quality quit quite react read ready real realize reason recent recommend reddit remember reply
  repost respond response rich rly roblox rush saw say scam school scream screen screenshot search sec see seem seen serious
  server shaking shock shoutout site slay sleep slight sob sometimes soon sound spam spelling ss start stop story stream stress
  stuck sub subscribe success successful such suggest super sure sus sweet tag talk term thankful think tiktok till time tired
  title toward traders tried trust try unlucky unsure until update user username usual very vid video waiting watch website week
  weekend weird welcome went whats when where which why wise wish work year yes youtube a_mistake adopt_me at_least
  back_and_forth be_fr came_back came_true can_trade_now cant_wait come_true coming_back dms_open double_check end_up ended_up
  figure_out freaking_out go_first got_back_into hear_me_out help_me_out hit_me_up if_needed im_back left_the_server let_go
  never_been never_had never_owned never_traded no_one right_choice right_thing ripped_off said_no saving_up says_no speed_up
  taking_offers thanks_all they_leave to_be_true to_downgrade to_leave to_upgrade up_or_down went_through wont_add`

/** The phrases among them. An underscore joins their words. */
export const HARMLESS_PHRASES = `${OPINIONS} ${CHAT}`.match(/\S+_\S+/g)!.join(' ')

const ENDINGS = 's es ed ing ings in er ers est ied ies ier iest ion ions ly fully'.split(' ')

/** Tests for one of some words, with any ending: "loves", "lovin", "happier", "spamming". */
export const wordTest = (list: string): ((word: { keys: string[] } | undefined) => boolean) => {
  const known = new Set(list.split(/\s+/))
  const isStem = (stem: string): boolean =>
    stem.length > 2 && [stem, `${stem}e`, `${stem}y`, stem.replace(/(.)\1$/, '$1')].some((spelling) => known.has(spelling))
  return (word) => {
    const key = word?.keys.join('_') ?? ''
    return known.has(key) || ENDINGS.some((ending) => key.endsWith(ending) && isStem(key.slice(0, -ending.length)))
  }
}

export const isAge = wordTest(AGES)
export const isOpinion = wordTest(`${OPINIONS} ${AGES}`)
export const isChat = wordTest(CHAT)
export const isRemark = (key: string): boolean => isOpinion({ keys: [key] }) || isChat({ keys: [key] })
