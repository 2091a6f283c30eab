import type { Spellings } from '../../spellings'

/** The rules are written in the words on the left. */
export const SPELLINGS: Spellings = {
  you: 'u yu yuo ya yah chu',
  your: 'ur yur yor yer ure',
  'you are': 'youre',
  'you will': 'youll ull',
  yourself: 'urself urslf yourselves yoself',
  are: 'r',
  'are you': 'ru',
  'i am': 'im',
  'i will': 'ill ima imma',
  'it is': 'its',
  what: 'wat wut wht wot which wich',
  'what is': 'whats wats wuts whts wots',
  where: 'wher whr wer',
  'where is': 'wheres',
  'when is': 'whens',
  'who is': 'whos',
  how: 'hw',
  ok: 'kk',
  dont: 'dnt dun',
  have: 'hav hv',
  send: 'snd sned',
  'want to': 'wanna wana',
  'going to': 'gonna gona',
  'let me': 'lemme',
  'give me': 'gimme gimmie',
  please: 'pls plz plez',
  nobody: 'noone no1',
  anyone: 'anybody any1 someone somebody',
  everyone: 'everybody every1',
  parents: 'parent rents folks family guardian guardians mom moms mum mums mommy mummy mama momma mother mothers dad dads father',
  adults: 'adult grownup grownups',
  school: 'skool schl scool shcool skl schools',
  years: 'yrs yr year',
  birthday: 'bday birthdate dob',
  address: 'adress addres addy addr',
  number: 'num numba nmbr nbr numbr digits #',
  phone: 'fone cell cellphone iphone',
  message: 'msg mesage dm pm',
  messages: 'msgs dms pms texts chats',
  text: 'txt',
  chat: 'convo conversation',
  password: 'pasword passward passwrd pw passcode',
  secret: 'secrets secrit sekret',
  picture: 'pic pics pix pik piccy pictures photo photos foto fotos image images',
  video: 'vid vids videos',
  selfie: 'selfies selfy',
  camera: 'cam',
  girlfriend: 'gf bf boyfriend',
  stupid: 'st*pid stoopid stupit stupd',
  snapchat: 'snapchatt snapchad snpchat snapcode snapchats',
  snap: 'snp snaps',
  instagram: 'instagam instgram instagrm',
  discord: 'dscrd discrd dscord disord dicord dizcord diskord dcord discort discor',
  whatsapp: 'whatsap watsapp watsap whatapp wattsapp',
  tiktok: 'ticktock tictok tiktoks tictoc',
}

/** Any one word, with the space after it. */
export const ANY = String.raw`\b\w{1,20}\s`
/** Up to so many words of the same clause. */
export const upTo = (count: number): string => `(${ANY}){0,${count}}`

export const START = String.raw`(?<=^|\.\s|\b(hey|hi|so|ok|and|btw|lol|yo|wait|also|now|just|please)\s)`
/** The clause ends, or runs on with a word that cannot be the name of an item. */
export const END = String.raw`(?=\s(\.|(lol|lmao|haha|btw|tho|though|rn|right now|now|irl|please|too|and|or|but|so|if|i|you|ok|okay|then|first|yet|anyway|bro|dude|kid|ngl|tbh|today|tonight|instead|wbu|hbu|what|how|dont|go|nobody|again|cutie|babe|baby)\b))`

export const YOU_ARE = '(you are|your|you look|you sound|you seem|you)'
export const SO =
  '((so|such|really|very|super|too|kinda|just|actually|literally|still|a|an|the|big|biggest|little|total|complete|absolute|actual|utter|freaking) ){0,4}'
export const DONT = '(dont|do not|never|not|not to|wont|cant|shouldnt|mustnt|no need to|dont (have|need) to|without)'
export const I_WILL = '(i will|i am going to|going to|i can|i could|i want to|we will)'
export const BODY = '(face|body|legs|feet|chest|tummy|belly|thighs|lips|butt|bum|smile|skin)'
