import type { Message } from '@/locales/message';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: Message }) {
  return <AppText role="heading" aria-level={2} variant="label" content={title} />;
}
