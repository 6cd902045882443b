import type { Chapter } from './topic'

export const choosing: Chapter = {
  'choosing-breed': {
    title: 'Choosing a breed',
    words:
      'which breed, best breed, apartment, first time owner, family dog, low maintenance, breeder, shelter',
    answer:
      'Match energy, grooming and noise to your real week, since they matter more than size. Greyhounds, whippets, Havanese and bichons often suit apartments. Retrievers and poodles suit active families. Working breeds need hours every day, and flat-faced ones often have costly health problems. An adult from a shelter shows you their character. From a breeder, ask to see the mother and health tests.',
  },
  'allergy-friendly': {
    title: 'Dogs for people with allergies',
    words: 'hypoallergenic, im allergic, allergic to dogs, non shedding, dander, asthma',
    answer:
      'No dog is truly hypoallergenic, because the allergy is to skin flakes and saliva rather than hair. Poodles, bichons and schnauzers shed little and suit some people, while poodle crosses vary. Spend time with the actual dog first. A dog-free bedroom and a HEPA filter help.',
  },
  lifespan: {
    title: 'Lifespan and dog years',
    words:
      'lifespan, life expectancy, how long live, usually live, live to, live for, dog years, human years',
    answer:
      'Small dogs often live 12 to 16 years, medium ones 11 to 14, large ones 9 to 13 and giants 7 to 10. In human terms, the first year is about 15, the second brings a dog to about 24, and each one after adds four to seven, more for bigger dogs. Staying lean and having clean teeth both help.',
  },
  growth: {
    title: 'Growing up',
    words: 'grow, full grown, adult size, how big, adolescence, teenager, mature, calm down',
    answer:
      'Small dogs finish growing at 8 to 12 months, medium ones at about 12 to 15, and the largest at 18 to 24. The parents are the best guide to adult size. The teenage stage runs from about six months to two years, and most dogs calm down between two and three.',
  },
  'mixed-breeds': {
    title: 'Mixed breeds and DNA tests',
    words: 'mixed breed, mutt, mongrel, crossbreed, dna test, purebred',
    answer:
      'Looks are a poor guide to a mixed dog’s ancestry. A cheek-swab DNA test is fairly good at the main breeds and can flag some inherited conditions. Breed predicts only a little of one dog’s character, so train the dog in front of you.',
  },
}
