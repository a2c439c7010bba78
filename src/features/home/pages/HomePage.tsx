import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { EmptyState } from "../../../shared/components";

export function HomePage() {
  const member = useCurrentMember();
  return <EmptyState icon="house" title={member.name} description={member.organisation.name} />;
}
