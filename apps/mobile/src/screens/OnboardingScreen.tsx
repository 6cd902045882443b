import { useState } from 'react'
import { AboutYouStep, FirstDogStep, type AboutYou } from '@/components/account/OnboardingSteps'

export function OnboardingScreen() {
  const [{ you, step }, setProgress] = useState<{ you?: AboutYou; step: 'you' | 'dog' }>({
    step: 'you',
  })
  return you && step === 'dog' ? (
    <FirstDogStep you={you} onBack={() => setProgress({ you, step: 'you' })} />
  ) : (
    <AboutYouStep draft={you} onNext={(done) => setProgress({ you: done, step: 'dog' })} />
  )
}
