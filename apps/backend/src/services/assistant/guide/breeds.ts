import type { DogSize } from '@romp/shared'
import type { Trait } from './topic'

export interface Breed {
  /** The proper name first, then what else owners call it. */
  names: string[]
  size: DogSize
  traits: Trait[]
  character: string
  /** What the breed is prone to. */
  health: string
}

type Row = [names: string, size: DogSize, traits: Trait[], character: string, health: string]

// prettier-ignore
const ROWS: Row[] = [
  ['Labrador Retriever, labrador, lab', 'large', ['energetic', 'doubleCoat', 'dropEars', 'gainsWeight'], 'sociable, food-loving and easy to train, and bouncy when young', 'hip and elbow dysplasia, obesity and ear infections'],
  ['Golden Retriever, golden', 'large', ['energetic', 'doubleCoat', 'dropEars', 'gainsWeight'], 'gentle, eager to please and in need of company', 'cancer, hip dysplasia and skin allergies'],
  ['German Shepherd, alsatian, gsd', 'large', ['energetic', 'doubleCoat', 'deepChested', 'herder'], 'loyal, clever and watchful, and needs early socializing', 'hip and elbow dysplasia, bloat and spinal disease'],
  ['French Bulldog, frenchie', 'small', ['flatFaced', 'thinCoat'], 'playful, affectionate and content in a small home', 'breathing trouble, overheating, back problems and skin allergies'],
  ['Bulldog, english bulldog', 'medium', ['flatFaced', 'gainsWeight'], 'calm, affectionate and strong-willed', 'breathing trouble, overheating, skin fold infections and joint problems'],
  ['Poodle, standard poodle', 'large', ['energetic', 'growingCoat', 'dropEars', 'deepChested'], 'very clever, athletic and sensitive', 'bloat, Addison’s disease and ear infections'],
  ['Miniature Poodle, toy poodle, mini poodle', 'small', ['growingCoat', 'dropEars'], 'bright, lively and quick to learn', 'slipping kneecaps, gum disease and eye disease'],
  ['Goldendoodle, labradoodle, bernedoodle, doodle', 'large', ['energetic', 'growingCoat', 'dropEars'], 'sociable and lively, and varies a lot in size and coat', 'ear infections, allergies and hip dysplasia'],
  ['Cockapoo, cavapoo, maltipoo', 'small', ['growingCoat', 'dropEars'], 'cheerful and people-loving, and dislikes being alone', 'ear infections, slipping kneecaps and allergies'],
  ['Beagle', 'medium', ['hunter', 'dropEars', 'gainsWeight'], 'merry, vocal and led by the nose', 'obesity, ear infections and epilepsy'],
  ['Dachshund, doxie, sausage dog, wiener dog', 'small', ['longBacked', 'hunter', 'dropEars', 'gainsWeight'], 'bold, devoted and quick to bark', 'slipped discs, gum disease and obesity'],
  ['Rottweiler, rottie', 'large', ['deepChested', 'gainsWeight'], 'confident, powerful and protective, and needs steady training', 'joint problems, bone cancer and heart disease'],
  ['Pointer, german shorthaired pointer, gsp', 'large', ['energetic', 'hunter', 'deepChested', 'thinCoat', 'dropEars'], 'friendly and tireless', 'bloat and hip dysplasia'],
  ['Corgi, welsh corgi', 'small', ['longBacked', 'herder', 'doubleCoat', 'gainsWeight'], 'bright, bossy and vocal', 'back problems, hip dysplasia and obesity'],
  ['Australian Shepherd, aussie', 'medium', ['energetic', 'herder', 'doubleCoat'], 'clever and driven, and needs a job', 'epilepsy, eye disease and drug sensitivity (MDR1)'],
  ['Border Collie, collie', 'medium', ['energetic', 'herder', 'doubleCoat'], 'intense, sensitive and very quick to learn', 'epilepsy, eye disease and hip dysplasia'],
  ['Australian Cattle Dog, cattle dog, heeler, kelpie', 'medium', ['energetic', 'herder', 'doubleCoat'], 'tough, tireless and wary of strangers', 'deafness, eye disease and hip dysplasia'],
  ['Shetland Sheepdog, sheltie', 'small', ['herder', 'doubleCoat'], 'gentle, trainable and vocal', 'eye disease, thyroid trouble and drug sensitivity (MDR1)'],
  ['Belgian Malinois, malinois', 'large', ['energetic', 'herder', 'doubleCoat'], 'an intense worker, best with an experienced owner', 'hip and elbow dysplasia'],
  ['Yorkshire Terrier, yorkie', 'small', ['growingCoat'], 'feisty, affectionate and alert', 'gum disease, a collapsing windpipe and slipping kneecaps'],
  ['Cavalier King Charles Spaniel, cavalier, king charles', 'small', ['dropEars', 'gainsWeight'], 'sweet-natured and happiest on a lap', 'heart valve disease and a painful nerve condition (syringomyelia)'],
  ['Cocker Spaniel, cocker', 'medium', ['dropEars', 'growingCoat', 'gainsWeight'], 'merry, busy and affectionate', 'ear infections and eye disease'],
  ['Springer Spaniel, springer', 'medium', ['energetic', 'hunter', 'dropEars'], 'enthusiastic and always on the go', 'ear infections and joint problems'],
  ['Doberman, dobermann, doberman pinscher', 'large', ['energetic', 'deepChested', 'thinCoat'], 'loyal, alert and sensitive', 'heart muscle disease, bloat and a bleeding disorder'],
  ['Boxer', 'large', ['energetic', 'flatFaced', 'deepChested', 'thinCoat'], 'exuberant, playful and slow to grow up', 'cancer, heart disease and overheating'],
  ['Miniature Schnauzer, schnauzer', 'small', ['growingCoat', 'gainsWeight'], 'spirited, friendly and vocal', 'pancreatitis, bladder stones and diabetes'],
  ['Great Dane, dane', 'giant', ['deepChested', 'thinCoat'], 'gentle and calm once grown', 'bloat, heart disease and bone cancer'],
  ['Mastiff, cane corso, bullmastiff', 'giant', ['deepChested'], 'steady, very strong and protective', 'joint problems, bloat and eyelid trouble'],
  ['Bernese Mountain Dog, bernese, berner', 'giant', ['doubleCoat', 'deepChested'], 'placid and devoted', 'cancer, joint problems and bloat'],
  ['Newfoundland, newfie', 'giant', ['doubleCoat', 'deepChested', 'dropEars'], 'patient, water-loving and drooly', 'heart disease, joint problems and overheating'],
  ['Saint Bernard, st bernard', 'giant', ['doubleCoat', 'deepChested'], 'mellow, friendly and drooly', 'bloat, joint problems and overheating'],
  ['Siberian Husky, husky', 'medium', ['energetic', 'doubleCoat', 'hunter'], 'friendly, independent, talkative and good at escaping', 'eye disease and overheating'],
  ['Alaskan Malamute, malamute', 'large', ['energetic', 'doubleCoat', 'hunter'], 'strong, affectionate and independent', 'hip dysplasia, thyroid trouble and overheating'],
  ['Samoyed', 'medium', ['energetic', 'doubleCoat'], 'sociable, playful and vocal', 'hip dysplasia, diabetes and eye disease'],
  ['Shiba Inu, shiba', 'small', ['doubleCoat', 'hunter'], 'clean, reserved and independent', 'allergies, glaucoma and slipping kneecaps'],
  ['Akita', 'large', ['doubleCoat', 'deepChested', 'hunter'], 'dignified and loyal, and often intolerant of other dogs', 'immune disease, hip dysplasia and bloat'],
  ['Shih Tzu, shihtzu, lhasa apso', 'small', ['flatFaced', 'growingCoat', 'dropEars'], 'an outgoing companion with modest exercise needs', 'eye ulcers, gum disease and breathing trouble'],
  ['Pug', 'small', ['flatFaced', 'gainsWeight'], 'comical, loving and greedy', 'breathing trouble, eye ulcers, overheating and obesity'],
  ['Boston Terrier', 'small', ['flatFaced', 'thinCoat'], 'lively and friendly', 'breathing trouble, eye ulcers and slipping kneecaps'],
  ['Pomeranian, pom', 'small', ['doubleCoat'], 'bold, lively and vocal', 'a collapsing windpipe, gum disease and slipping kneecaps'],
  ['Chihuahua', 'small', ['thinCoat'], 'devoted, alert and often wary of strangers', 'gum disease, slipping kneecaps and heart valve disease'],
  ['Maltese', 'small', ['growingCoat'], 'gentle, playful and attached to people', 'gum disease, slipping kneecaps and liver shunts'],
  ['Bichon Frise, bichon, havanese', 'small', ['growingCoat', 'dropEars'], 'cheerful and sociable, and dislikes being alone', 'allergies, gum disease and cataracts'],
  ['Jack Russell Terrier, jack russell', 'small', ['energetic', 'hunter'], 'fearless, clever and busy', 'slipping kneecaps and eye disease'],
  ['West Highland White Terrier, westie', 'small', ['hunter', 'growingCoat'], 'confident and cheerful', 'skin allergies and lung disease'],
  ['Pit Bull, pitbull, pittie, american staffordshire terrier, amstaff', 'medium', ['energetic', 'thinCoat'], 'strong and people-loving, and sometimes choosy about other dogs', 'skin allergies and knee ligament injuries'],
  ['Staffordshire Bull Terrier, staffy, staffie', 'medium', ['energetic', 'thinCoat'], 'affectionate, sturdy and enthusiastic', 'skin allergies and cataracts'],
  ['Greyhound, lurcher', 'large', ['hunter', 'deepChested', 'thinCoat'], 'a quiet, gentle sprinter who sleeps most of the day', 'gum disease, bone cancer and sensitivity to anesthetics'],
  ['Whippet', 'medium', ['hunter', 'thinCoat'], 'quiet at home and very fast outside', 'skin tears and heart valve disease'],
  ['Italian Greyhound, iggy', 'small', ['hunter', 'thinCoat'], 'delicate, playful and cuddly', 'broken legs and gum disease'],
  ['Basset Hound, basset', 'medium', ['longBacked', 'hunter', 'dropEars', 'deepChested', 'gainsWeight'], 'easy-going and led by the nose', 'ear infections, back problems and bloat'],
  ['Vizsla', 'medium', ['energetic', 'hunter', 'thinCoat', 'dropEars'], 'athletic and very attached to people', 'epilepsy, allergies and hip dysplasia'],
  ['Weimaraner', 'large', ['energetic', 'hunter', 'deepChested', 'thinCoat'], 'powerful and clingy, and dislikes being alone', 'bloat and hip dysplasia'],
  ['Dalmatian', 'large', ['energetic', 'thinCoat'], 'outgoing, with great stamina', 'deafness and bladder stones'],
]

export const BREEDS: Breed[] = ROWS.map(([names, size, traits, character, health]) => ({
  names: names.split(', '),
  size,
  traits,
  character,
  health,
}))
