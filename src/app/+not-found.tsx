import { MissingScreen } from '@/components/missing-screen';

export default function NotFoundRoute() {
  return <MissingScreen text="This link does not lead anywhere in Snug." />;
}
