import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';

export default function NotFoundRoute(): ReactNode {
  return <NotFound subject="Page" />;
}
