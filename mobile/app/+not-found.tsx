import { DeadEnd } from '@/components/ui';

export default function NotFoundRoute() {
  return <DeadEnd reason="notFound" />;
}
