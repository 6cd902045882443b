import type { Chapter } from './topic'

export const grooming: Chapter = {
  bathing: {
    title: 'Baths',
    words: 'bath, bathe, wash, shampoo, shower, smelly, stinks, muddy, skunk, rolled in',
    answer:
      'Most dogs need a bath every one to three months, or when dirty. Use lukewarm water and a dog shampoo, since ours can irritate their skin. Brush first, keep water out of ears and eyes, rinse well and dry fully. A non-slip mat and something to lick make it easier. A smell that returns within days may be a skin or ear infection.',
    notes: {
      doubleCoat: 'Dry {name}’s undercoat right through, or sore patches can form.',
      growingCoat: 'Comb {name} out first, because water tightens mats.',
    },
  },
  coat: {
    title: 'Brushing and shedding',
    words:
      'brush, groom, groomer, shedding, moulting, fur, hair, mats, knots, tangles, haircut, shave, undercoat',
    answer:
      'Brush short coats weekly, thick coats two or three times a week, and long or curly coats daily, right down to the skin. Shedding is normal and peaks in spring and fall: brushing catches it, but nothing stops it. Leave tight mats to a groomer, as scissors easily cut skin. Bald patches need a vet.',
    notes: {
      doubleCoat: '{name} has a double coat: use an undercoat rake, and do not shave it.',
      growingCoat: '{name}’s coat keeps growing and needs a trim every six to eight weeks.',
      thinCoat: 'A rubber mitt once a week is enough for {name}.',
    },
  },
  nails: {
    title: 'Nails',
    words: 'nail, cut nails, claws, clippers, trim, grinder, dremel, dewclaw, toenails',
    answer:
      'Trim every three or four weeks, or when nails click on the floor. Take thin slivers, and stop before the pink quick, or at a dark dot in the center of a black nail. If you nick it, press on styptic powder or cornstarch. For a worried dog, pair the sight of the clippers with treats, then do one nail a day.',
    notes: { puppy: 'Handle {name}’s paws daily now, and trims will be easy for life.' },
  },
  teeth: {
    title: 'Teeth and bad breath',
    words:
      'teeth, baby teeth, tooth, dental, breath, bad breath, tartar, plaque, toothpaste, toothbrush, brush teeth, gums',
    answer:
      'Brush daily with a dog toothpaste, never a human one. Begin by letting your dog lick it from a finger, and build up to the outer sides of the teeth. Chews with the VOHC seal help but do not replace brushing. Bad breath, red gums, or a loose or broken tooth needs a vet.',
    notes: {
      puppy: '{name}’s baby teeth fall out between about three and six months.',
      small: 'Small dogs like {name} get gum disease early, so brushing matters even more.',
    },
  },
  paws: {
    title: 'Paw care',
    words: 'paw pads, cracked pads, balm, boots, booties',
    answer:
      'Check pads and between the toes after walks, and rinse off salt and grit. A dog-safe balm softens dry pads, and boots help on ice or rough ground. Build up distance slowly so that pads can toughen. Deep cracks, blisters or swelling between the toes need a vet.',
  },
}
