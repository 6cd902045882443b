import type { Chapter } from './topic'

export const prevention: Chapter = {
  vaccines: {
    title: 'Vaccinations',
    words:
      'vaccine, vaccinate, shots, jabs, injections, booster, rabies, parvo, distemper, lepto, titer',
    answer:
      'Core vaccines cover distemper, hepatitis, parvovirus and, in many places, rabies and leptospirosis. Puppies start at 6 to 8 weeks and repeat every 2 to 4 weeks until at least 16 weeks, with a booster within the year. After that most are given every three years, leptospirosis and kennel cough yearly, and rabies as local law says. A sleepy day afterwards is common. A swollen face or trouble breathing is an emergency.',
    notes: { puppy: 'Keep {name} out of dog parks until your vet says the course is complete.' },
  },
  fleas: {
    title: 'Fleas',
    words: 'flea, flea dirt, black specks, bugs, insects, lice, infestation, spot on',
    answer:
      'Comb over damp white paper: black specks that turn red are flea dirt. Treat every pet in the home with a product from your vet, for at least three months running. Wash bedding hot and vacuum often, since most of the fleas live in the house. Never put a dog product on a cat, as some are deadly to them.',
    notes: { puppy: 'Check that the product is made for {name}’s age and weight.' },
  },
  ticks: {
    title: 'Ticks',
    words: 'tick, lyme, embedded, tweezers',
    answer:
      'Grip the tick at the skin with fine tweezers or a tick tool and draw it out steadily. Do not squeeze, burn or smother it. Clean the spot and note the date. See your vet if fever, lameness or tiredness follows in the next weeks or months. Check ears, neck, armpits and toes after walks in long grass, and ask about a preventive.',
    notes: { doubleCoat: 'Ticks hide in a coat like {name}’s, so search with your fingertips.' },
  },
  worms: {
    title: 'Worms and heartworm',
    words:
      'worm, deworm, wormer, tapeworm, roundworm, heartworm, lungworm, giardia, parasites, rice grains, spaghetti',
    answer:
      'Roundworms look like spaghetti and tapeworm pieces like rice, but most dogs with worms show nothing. Adults are usually treated or tested at least every three months. Where there is heartworm or lungworm, they need regular prevention. Your vet can pick the product, since none kills every kind. Pick up poop promptly and wash your hands.',
    notes: {
      puppy:
        'Puppies like {name} are usually wormed every two weeks at first, then monthly until six months.',
      herder:
        'Some herding breeds react badly to certain drugs. Ask about an MDR1 test for {name}.',
    },
  },
  neutering: {
    title: 'Spaying and neutering',
    words:
      'spay, neuter, castrate, get fixed, got fixed, being fixed, snip, desex, sterilise, intact, cone, stitches, surgery recovery',
    answer:
      'Neutering prevents litters, womb infections and testicular cancer. It can reduce roaming and marking, but does not change character or cure fear. The best age depends on size and sex, so plan it with your vet. Afterwards allow 10 to 14 days of leash walks, stop any licking, and call if the wound swells, opens or oozes. Most dogs then need a little less food.',
    notes: {
      small: 'Dogs of {name}’s size are often done from about six months.',
      large: 'For {name}’s size, vets often wait until growth ends, to protect the joints.',
      giant: 'For {name}’s size, vets often wait until 18 months or later, to protect the joints.',
    },
  },
  'in-season': {
    title: 'A female in heat',
    words: 'in heat, season, period, cycle, estrus, spotting, vulva',
    answer:
      'The first heat usually comes between 6 and 15 months, later in giant breeds, then about twice a year. It lasts two to four weeks, with a swollen vulva and some spotting. Keep her on a leash, away from males and out of dog parks throughout. If she is thirsty, off her food or has a discharge in the two months after, see a vet that day: a womb infection is dangerous.',
  },
  pregnancy: {
    title: 'Pregnancy and litters',
    words: 'pregnant, mated, mating, breed from, litter, whelping, gestation, stud',
    answer:
      'Pregnancy lasts about 63 days, and a scan can confirm it from about day 25. Call your vet promptly after an unplanned mating, as there are options. Before breeding on purpose, have both dogs tested for their breed’s inherited problems. In labor, 30 minutes of hard pushing with no puppy, or over two hours between puppies, needs a vet at once.',
    notes: { flatFaced: 'Flat-faced dogs like {name} often need a C-section.' },
  },
  checkups: {
    title: 'Check-ups, costs and insurance',
    words: 'checkup, annual exam, vet visit, wellness, insurance, cost, bills, afford, expensive',
    answer:
      'Healthy adults should see a vet once a year. Insurance is best bought early, since it leaves out conditions your dog already has: compare the yearly limit, what you pay per claim, and whether long-term illness stays covered. If money is tight, ask about payment plans and charity clinics. The Map tab lists vets near you.',
    notes: { senior: 'At {name}’s age, go every six months and ask about blood and urine tests.' },
  },
  medicines: {
    title: 'Medicines',
    words:
      'medicine, medication, meds, dose, dosage, pill, tablet, painkiller, pain relief, antibiotics, antihistamine, benadryl, aspirin, ibuprofen, advil, tylenol, paracetamol, melatonin, cbd, sedative, imodium, pepto',
    answer:
      'I can’t give doses. The right medicine and amount depend on your dog’s weight, health and other medicines, so call your vet, who can often advise by phone. Do not give human medicines unless a vet tells you to: ibuprofen, naproxen and acetaminophen (paracetamol) can kill a dog. For a prescribed pill, follow the label, and ask whether it can be hidden in a soft treat.',
    notes: {
      herder: 'Some herding breeds react badly to common drugs. Tell the vet {name}’s breed.',
    },
  },
  plants: {
    title: 'Poisonous plants and household dangers',
    words:
      'plants, houseplants, flowers, bulbs, poisonous, lily, tulip, daffodil, azalea, sago palm, acorns, essential oils, cleaning products, antifreeze, puppy proof',
    answer:
      'The most dangerous plants include sago palm, yew, oleander, foxglove, azalea, rhododendron, lily of the valley, autumn crocus, and daffodil and tulip bulbs. Pothos, philodendron and peace lily burn the mouth. Lock away medicines, antifreeze, rat and slug bait, cleaners, essential oils, batteries and vapes. If your dog has had any of these, call a vet now and keep the packet or a photo.',
  },
  bloat: {
    title: 'Bloat',
    words: 'bloat, gdv, twisted stomach, torsion, gastropexy',
    answer:
      'In bloat the stomach fills with gas and can twist, which kills within hours. The signs are retching with nothing coming up, a tight swollen belly, drooling and restlessness. If you see them, go to a vet at once. To lower the risk, feed two or more smaller meals, slow down fast eaters, and avoid hard play around meals.',
    notes: {
      deepChested:
        '{name}’s deep chest raises the risk. Ask your vet about a preventive operation called gastropexy.',
    },
  },
  'warning-signs': {
    title: 'When to see a vet',
    words:
      'warning signs, first aid, fever, temperature, lethargic, tired, unwell, ill, not himself, not herself, dry nose, trembling, shivering, epilepsy, seizures',
    answer:
      'Go at once for trouble breathing, collapse, a seizure, pale gums, a swollen belly, heavy bleeding, being unable to pee, a bad fall or any poison. Call the same day if your dog is unusually tired, trembling, in pain or off food. A normal temperature is about 100 to 102.5 °F (37.8 to 39.2 °C), and a dry nose tells you nothing. You know your dog: if something seems wrong, call.',
    notes: {
      puppy: 'Puppies go downhill fast, so call early for {name}.',
      senior: 'Do not put a change in {name} down to age without a check.',
    },
  },
  ageing: {
    title: 'Caring for an older dog',
    words:
      'senior, elderly, old age, aging, dementia, confused, disoriented, cognitive, deaf, hearing, blind',
    answer:
      'Keep walks short and regular, put rugs on slippery floors, and leave furniture and routines as they are. Pacing at night, staring, getting lost indoors or new accidents can be dementia, but pain and failing sight or hearing look similar. Many of these can be helped, so see your vet. Night lights and gentle sniffing games help too.',
  },
  'end-of-life': {
    title: 'Saying goodbye',
    words:
      'euthanasia, put down, put to sleep, quality of life, goodbye, grief, passed away, died, hospice',
    answer:
      'I’m sorry you are facing this. It can help to mark good and bad days on a calendar, and to ask whether your dog can still eat, rest without pain, move about and enjoy favorite things. Your vet can talk through comfort care and what happens at the end, often at home. Grief for a dog is real, and pet-loss support lines are there for it.',
  },
}
