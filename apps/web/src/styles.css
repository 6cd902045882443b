@import 'tailwindcss';

@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-card: var(--card);
  --color-tint: var(--tint);
  --color-hairline: var(--hairline);
  --color-edge: var(--inputEdge);
  --color-ink: var(--text);
  --color-muted: var(--textSecondary);
  --color-primary: var(--primary);
  --color-on-primary: var(--onPrimary);
  --color-link: var(--link);
  --color-good: var(--greenText);
  --color-warning: var(--amberText);
  --color-danger: var(--danger);
  --color-on-danger: var(--onDanger);
  --color-offline: var(--offline);
  --color-on-offline: var(--onOffline);
  --color-scrim: var(--scrim);
}

@layer base {
  * {
    @apply border-hairline outline-link;
  }

  body {
    @apply bg-page text-ink wrap-anywhere;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }
}

@utility card {
  @apply rounded-2xl border bg-card p-4 sm:p-5;
}

@utility link {
  @apply inline-flex min-h-11 items-center font-semibold text-link underline;
}
