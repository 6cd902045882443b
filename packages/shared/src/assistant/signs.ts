/** How owners describe emergencies. `pattern.ts` explains the notation. */
import { near } from './pattern'

export type EmergencyKind =
  | 'poison'
  | 'swallowed'
  | 'bloat'
  | 'breathing'
  | 'seizure'
  | 'heat'
  | 'bleeding'
  | 'injury'
  | 'collapse'
  | 'other'

type Table = [kind: EmergencyKind, patterns: string[]][]

const CANNOT =
  '(cant|cannot|can not|couldnt|unable to|not able to|been able to|can barely|can hardly|struggling to|struggles to)'
const BELLY = '(belly|stomach|tummy|abdomen|gut)'
export const SWOLLEN =
  '(swollen|swelling|swelled|puffy|puffed|puffing|ballooned|blown up|blew up|distended)'
const BAD_COLOUR = '(blue|bluish|blueish|purple|white|pale|grey|gray|yellow|bright red)'
const BREATHING = '(breathe|breathes|breathing|breaths)'
export const VOMITING =
  '(vomit|vomits|vomited|vomiting|puke|puked|puking|barfing|(throw|throws|throwing|threw|thrown) up|(be|being|been) sick)'
const STOOL = '(diarrhea|diarrhoea|poop|poo|poops|pooping|pooped|stool|stools)'
const PEE = '(pee|peeing|wee|urinate|urine)'
const VEHICLE =
  '(car|truck|van|bus|bike|bicycle|cyclist|scooter|motorbike|motorcycle|vehicle|train|taxi|lorry|suv)'
const LIMB = '(leg|legs|paw|jaw|hip|tail|neck|rib|ribs|spine|pelvis)'
export const PART = `(${LIMB}|${BELLY}|chest|side|head|face|throat|eye|ear|skin|pad|mouth|nose)`

/** Named conditions, which an owner may also just be reading up on. */
export const CONDITIONS: Table = [
  ['poison', ['poisoned|poisoning']],
  ['bloat', ['bloat|bloated|bloating|gdv|torsion', `twisted ${BELLY}`]],
  ['seizure', ['seizures?']],
  ['heat', ['(heat|sun) ?(stroke|exhaustion)|overheated|overheating']],
  ['breathing', ['choke|choking|cpr|heimlich|drowning']],
  [
    'other',
    [
      'anaphylaxis|anaphylactic|allergic reaction|hypothermia|frostbite|pyometra|parvo|stroke|heart attack|blockage|obstruction|emergency|urgent|911',
    ],
  ],
]

/** Each counts by itself. The first that matches chooses the first aid. */
export const SIGNS: Table = [
  [
    'poison',
    [
      'overdosed?|(double|wrong|extra) (dose|dosed)',
      'too (many|much) ~ (pills|tablets|meds|medicine|medication|insulin)',
      '(ate|eaten|chewed|licked|drank) ~ (toxic|poisonous)',
    ],
  ],
  [
    'swallowed',
    [
      '(string|thread) ~ (hanging|coming|sticking) (out|from)',
      near(
        'chewed|bit|punctured|missing|gone',
        'battery|batteries|magnets?|needle|razor|fish ?hook',
      ),
    ],
  ],
  [
    'bloat',
    [
      `${BELLY} ~ (${SWOLLEN}|hard|tight|huge|drum|twisted|balloon|bigger than)`,
      `(${SWOLLEN}|hard|tight) ${BELLY}`,
      `dry (heave|heaves|heaving)|retching|retches|(trying|tries|tried) to ${VOMITING}`,
      `(${VOMITING}|heaving|gagging) ~ (nothing|but cant)`,
    ],
  ],
  [
    'breathing',
    [
      `(${CANNOT}|not|isnt|stopped|barely|hardly|trouble|difficulty|problems|struggling|fighting|hard to|hard time) (\\w+ ){0,2}(breathe|breathing|air)`,
      `(catch|for|short of|out of) (his |her )?breath`,
      near(
        BREATHING,
        'fast|rapid|rapidly|hard|heavy|heavily|shallow|weird|funny|strange|labou?red|stopped|horrible|awful|raspy|rattling|gurgling|belly|effort|struggle',
      ),
      'gasping|wheezing|suffocating|choked|strangled|drowned|(turning|going|gone|turned) blue',
      '(stuck|lodged|caught|wedged|went) (in|down) ~ (throat|windpipe|airway)|pawing at ~ mouth',
      `(gums|tongue) ~ ${BAD_COLOUR}|lips ~ (blue|purple)|${BAD_COLOUR} (looking )?(gums|tongue)`,
      `(face|muzzle|snout|throat|tongue|lips|head|eyes) ~ ${SWOLLEN}|${SWOLLEN} (face|muzzle|throat|tongue)|hives`,
      '(inhaled|breathed in) ~ (smoke|fumes|water)|house fire|(went|was|been) under ?(water|the (water|ice))',
    ],
  ],
  [
    'seizure',
    [
      'seizing|convulsing|convulsions?|convulsed|spasms|spasming|tremors|thrashing',
      '(having|had|has) (\\w+ )?fits|(having a|had a|another|second|third|\\d(st|nd|rd|th)) fit|(is|hes|shes|started|keeps) fitting',
      '(foaming|frothing) ~ mouth|eyes ~ (rolled|rolling|flicking|darting|twitching)',
      '(shaking|twitching|jerking|trembling) ~ (uncontrollably|violently)|(went|gone|goes) (all )?(stiff|rigid)',
      '(wont|cant) stop (twitching|jerking|trembling|shaking(?! (his|her) head))|(stiff|rigid|side|floor|shaking) ~ (paddling|jerking)',
    ],
  ],
  [
    'heat',
    [
      '(left|locked|trapped|shut) ~ (hot|parked) car|(locked|trapped) ~ car|(wont|cant) stop panting',
      '(temp|temperature|fever) ~ (10[4-9]|4[0-3])',
    ],
  ],
  [
    'bleeding',
    [
      '(bleeding|blood) ~ (heavily|badly|a ?lot|lots|everywhere|all over|profusely|pouring|gushing|spurting|soaking|(wont|not|doesnt|isnt) (stop|stopping))',
      '(stop|stopping|keeps|still|heavy|bad|severe) (the )?bleeding|(bleeding|blood) (is )?(coming )?(from|out)|(is|hes|shes) bleeding|soak(ed|ing) (through|thru)',
      '(lots? of|loads of|much|pool of|covered in|losing|pouring|gushing|spurting|coughing|coughed|peeing|peed) (\\w+ )?blood',
      `(${VOMITING}|${STOOL}) ~ (blood|bloody|tar|tarry|coffee grounds|jam)`,
      `${STOOL} (is|was|looks) black|(bloody|tarry|black) (${VOMITING}|${STOOL})|blood in ~ (${VOMITING}|${STOOL})`,
      'ha?emorrhag(e|ing)|gash|gashed|slashed|(deep|gaping|open|puncture|huge) (cut|wounds?)|(sliced|ripped|torn|split|burst|cut) ~ open',
    ],
  ],
  [
    'injury',
    [
      `(hit|struck|clipped|knocked|dragged) ~ by ~ ${VEHICLE}|${VEHICLE} (\\w+ )?(hit|struck|clipped|got (him|her))`,
      '(been|was|got|just|i|we|car|someone) (run|ran|backed|reversed) over|(car|road|traffic) (accident|crash)',
      '(fell|fallen) (off|from|out of|down|through|into)(?! (his|her) bed)|(jumped|leapt) ~ (balcony|window|roof|cliff|moving car)',
      '(dropped|stepped on|sat on|fell on|slammed) (him|her(?! \\w*(food|ball|toy|treat))|(the|my|our) (dog|puppy|pup))',
      '(been|was|got|just|dog|coyote) (attacked|mauled|savaged)|(attacked|mauled|bitten|kicked|trampled) by(?! (a )?(flea|tick|mosquito)| (our|my))',
      'impaled|stabbed|crushed|electrocuted|electric shock|scalded|(been|was|got) (shot|burned|burnt)|(burned|burnt) (his|her|by)',
      '(boiling|scalding) (water|oil)|(chewed|bit) ~ (live|power|electric|electrical|lamp) (cord|cable|wire)',
      `(broken|broke|fractured|dislocated) (his |her |a )?(\\w+ )?(${LIMB}|back)`,
      `${PART} ~ (broken|fractured|dislocated|dangling|hanging off|torn|ripped|punctured|(wrong|weird|funny|odd) (angle|way))`,
      `(stick|branch|nail|glass|metal|knife|hook|arrow) ~ (into|through|stuck in|sticking out of) (his|her) ${PART}`,
      '(bone|guts|intestines|insides|something) ~ (sticking|poking|hanging) out|see (the )?(bone|muscle|inside)',
      'snake ?bite|(snake|rattlesnake|rattler|adder|copperhead|viper|cobra|scorpion|spider) ~ (bit|bite|stung|got|struck)',
      '(bit|stung) by ~ (snake|rattlesnake|adder|scorpion|spider|swarm)|porcupine',
      '(eye|eyeball) ~ (bulging|popped|popping|socket|hanging|(coming|sticking) out)|socket|head (injury|trauma)|(hit|banged) (his|her) head',
    ],
  ],
  [
    'collapse',
    [
      'collaps(e|ed|es|ing)|unconscious|unresponsive|lifeless|fainted|fainting|(passed|passing|blacked) out|keeled over',
      `(${CANNOT}|wont|not|isnt|barely|hardly) (stand|standing|get up|getting up|wake|waking|move|moving|respond|responding|react|reacting)(?! (me|us|still|the|his|her|it|when|to (his|her|my|the)|on walks)\\b)`,
      `${CANNOT} (get (him|her) to (stand|wake|move|react|respond|get up)|wake|walk(?! (him|her|my|the|on|past|nicely)\\b)|(use|feel|lift|hold|move) (his|her) (?!pee|bladder)\\w+)`,
      '(gone|went|is|hes|shes) (all |completely )?(limp|floppy)|paraly[sz](ed|is)|(no|weak) (pulse|heartbeat)',
      '(legs|back end) ~ (stopped working|not working|arent working|dont work|(gave|giving) (out|way))|dragging ~ (legs|back end)',
      'staggering|wobbly|wobbling|(falling|fell|falls) over|(like|acting|seems|looks) (\\w+ ){0,2}drunk|pressing (his|her) head',
      '(is|hes|shes|be) dying(?! (to|for))|(going to|gonna) die|not coming (round|around|to(?! \\w))',
    ],
  ],
  [
    'other',
    [
      `(${CANNOT}|straining to|trying to|squatting to) ${PEE}|${PEE} ~ (nothing|only drops)|not a drop|(hasnt|not) (peed|urinated)`,
      `${CANNOT} keep ~ down|(wont stop|cant stop|keeps|constantly|repeatedly) ${VOMITING}`,
      `${VOMITING} ~ (non ?stop|all (day|night)|repeatedly|every (hour|few minutes)|([3-9]|\\d\\d|three|four|five|six|seven|eight|nine|ten|several|many|multiple) times)`,
      '(labou?r|pushing|contractions|birth) ~ (hours?|stuck|no (puppy|puppies|pups?))|(puppy|pup) ~ stuck ~ (birth|half ?way)',
      '(screaming|crying|yelping|howling) (out )?(in|with) pain|in (agony|shock|(severe|terrible|extreme|a lot of|so much) pain)',
      '(suddenly|gone|went) blind',
    ],
  ],
]
