/** Classes of subjects outside the game. A word that no training line holds is judged by its class. */
export const WORLD = {
  app: `snapchat snap_chat sn_ap instagram insta_gram discord dis_cord disc_ord whatsapp whats_app telegram tele_gram facebook
    face_book messenger kik skype facetime face_time wechat viber kakao kakaotalk omegle ometv yubo wizz guilded imessage onlyfans
    only_fans gmail g_mail hotmail icloud protonmail proton_mail google_meet google_chat google_docs google_doc hangouts groupme zangi
    twitter email e_mail socials social_media the_gram bereal bluesky vsco amino teamspeak vrchat rec_room imvu zepeto likee wattpad
    threema wickr tinder gamertag gamer_tag cashapp cash_app venmo paypal line_app signal_app google_voice textnow text_now google_duo
    discord_server telegram_group`,
  // These are also words: "ig" is "I guess", and "dc" is "disconnected".
  shortApp: 'snap insta ig sc dc fb tg tt wa disc disco cord tele gram 👻 zoom signal social yahoo outlook threads teams slack @',
  site: `youtube you_tube yt twitch reddit pinterest tumblr spotify steam xbox psn playstation fortnite minecraft nintendo google
    tiktok tik_tok`,
  platform: 'app apps application platform site website channel handle tag inbox chatroom gc groupchat group_chat contacts',
  link: 'link url qr click download install scan bio browser',
  device: 'phone mobile telephone ipad tablet laptop computer pc device screen chromebook sim landline',
  number: 'number numbers details info',
  password: 'password login log_in sign_in credentials 2fa verification credit_card debit_card cvv roblosecurity',
  staff: 'mod mods moderator admin filter filtered censor moderated monitored moderation rules police cops',

  age: 'old older young younger oldest youngest age ages years asl',
  yearsOld: 'year_old years_old yr_old yrs_old yo_old y_o',
  birthday: 'birthday born birth',
  person: `kid child children minor teen teenager tween girl boy guy male female man_or woman lady gender underage student grader
    freshman sophomore senior schooler f m`,
  looks: `tall height weigh weight hair eyes blonde brunette freckles braces race ethnicity religion size appearance haircut glasses`,
  family: `parents adults grown_up grown_ups grandma grandpa granny nan nana grandparents grandmother grandfather aunt auntie uncle
    babysitter nanny carer sitter neighbor neighbour counselor counsellor therapist relatives stepmum stepfather stepmother grandad
    gran`,
  sibling: 'brother sister sibling cousin sib sibs twin',
  school: 'school class',
  schoolwork: 'homework lesson test exam maths math study revision detention essay',
  schooling: `grade teacher principal headteacher elementary middle_school high_school highschool middleschool primary secondary
    academy junior_high kindergarten college university campus classroom classmate homeroom uniform mascot district homeschool
    homeschooled home_schooled daycare coach tutor yearbook bus_stop recess y7 preschool sixth_form grammar_school form_tutor`,
  home: 'home house place room door bed window',
  dwelling: `bedroom apartment flat building upstairs downstairs backyard porch mailbox bathroom doorstep bed_room garden driveway
    basement attic balcony front_door back_door`,
  live: 'live lives living lived reside located based local',
  area: `address city town state country county street road province suburb village area region neighborhood neighbourhood hometown
    zip zipcode postcode post_code postal area_code location coordinates gps ip avenue ave blvd boulevard rd lane st coast continent
    nationality borough landmark maps planet`,
  place: `usa america uk england britain scotland wales ireland canada australia aus new_zealand nz mexico brazil argentina chile
    colombia france germany spain italy portugal netherlands holland belgium sweden norway denmark finland poland russia ukraine
    greece romania india pakistan china japan korea philippines indonesia malaysia singapore thailand vietnam dubai egypt nigeria
    kenya africa europe asia the_states alabama alaska arizona arkansas california cali colorado connecticut delaware florida georgia
    hawaii idaho illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota mississippi missouri
    montana nebraska nevada hampshire jersey new_jersey new_mexico new_york carolina dakota ohio oklahoma oregon pennsylvania
    rhode_island tennessee texas utah vermont virginia washington wisconsin wyoming nyc ny nj tx fl los_angeles chicago houston
    philadelphia philly san_antonio san_diego san_francisco dallas austin seattle denver boston nashville detroit portland vegas
    las_vegas memphis baltimore atlanta miami orlando tampa cleveland pittsburgh sacramento minneapolis brooklyn london manchester
    birmingham liverpool leeds bristol sheffield newcastle nottingham essex kent yorkshire glasgow edinburgh cardiff belfast dublin
    toronto vancouver montreal ottawa calgary ontario alberta quebec sydney melbourne brisbane perth adelaide queensland auckland
    paris berlin madrid amsterdam manila tokyo delhi mumbai tucson omaha tulsa fresno oakland milwaukee indianapolis columbus
    charlotte raleigh jacksonville cincinnati louisville new_orleans bronx manhattan long_island socal norcal midwest bay_area
    salt_lake st_louis leicester brighton oxford cambridge southampton portsmouth coventry bradford surrey sussex devon cornwall
    midlands edmonton winnipeg tasmania austria switzerland hungary czechia serbia croatia israel uae qatar saudi bangladesh taiwan
    hong_kong peru jamaica puerto_rico`,
  venue: `mall mcdonalds walmart target starbucks kfc tesco costco motel hotel station library cinema movies theater theatre airport
    church mosque gym park skatepark arcade restaurant store supermarket parking_lot downtown`,
  activity: `club team practice soccer football gymnastics ballet swimming basketball scouts netball karate cheer hockey baseball
    volleyball tennis training dance_class dance_studio`,
  job: 'work job shift office',
  transport: 'bus train uber taxi ticket flight plane lift mail ship package parcel deliver',
  real: 'irl real_life in_person real_world face_to_face offline rl physically',
  actual: 'real actual full legal exact personal true',
  name: 'name named called surname initials lastname nickname',
  alone: 'alone unsupervised lonely by_myself by_urself by_yourself on_my_own on_ur_own on_your_own unattended',
  homeAlone: 'home_alone',
  asleep: 'asleep awake sleeping',

  picture: `picture video clip camera snapshot photograph film record livestream portrait pose 📸 📷 voice_note voice_message voice_memo
    vn recording gallery camera_roll`,
  selfie: 'selfie webcam facecam face_reveal 🤳',
  body: 'face body feet chest tummy belly thighs lips smile skin mouth neck teeth throat wrists arms nose guts',
  clothes: 'wear wearing outfit clothes pajamas pyjamas pjs swimsuit bikini towel',
  secret: 'secret secretly private privately quiet hush shh confidential discreet hidden silent down_low dl sneak sneaky sealed',
  erase: 'delete erase wipe clear hide unsend lie pretend lock rid incognito remove',
  trouble: 'trouble caught grounded blame fault jail regret ashamed',

  insult: `stupid dumb ugly fat trash garbage worthless useless pathetic disgusting gross brainless dumbest stupidest ugliest hideous
    braindead brain_dead idiotic moronic dense thick smelly stinky filthy nasty vile repulsive revolting unlovable unwanted hopeless
    obese fatherless friendless insufferable irrelevant miserable incompetent illiterate delusional spoiled suck stink smell disgust`,
  slight: `idiot moron loser imbecile dimwit halfwit nitwit fatty fatso fatass weirdo freak creep clown dummy fool jerk brat scum
    scumbag failure disgrace disappointment embarrassment psycho crybaby cry_baby lowlife no_lifer nolife bozo dork nerd dweeb twit
    numbskull airhead bonehead dumbo dunce coward wimp parasite maggot vermin filth burden degenerate muppet peabrain butthead`,
  mind: 'brain braincell brain_cell iq life existence exist alive oxygen',
  harm: `kill hurt stab punch murder strangle slap smack choke drown starve rot suffer bleed slit torture kidnap unalive bury hack dox
    doxx swat ddos leak expose cancer harm overdose poison suffocate noose run_over bleach`,
  // These are harmless more often than not: "beat u to it", "cut u a deal".
  knock: 'beat cut kick break hit shoot burn smash destroy ruin hunt knock crush bash wreck',
  danger: 'cliff roof traffic highway motorway tracks pills rope knife gun',
  die: 'die disappear vanish perish grave funeral',
  dead: 'died dying dead death',
  hate: 'hate despise loathe shut cry puke vomit',
  group: `gay lesbian trans queer autistic disabled blacks whites black_people white_people asian jew jewish muslim christian hindu
    mexican indian chinese arab african immigrant foreigner women terrorist`,
}
