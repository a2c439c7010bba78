import { useTranslation } from "react-i18next";

import type { ApprovalDetail } from "../../../shared/api/generated";
import { Banner } from "../../../shared/components";
import { describeChangedFields } from "./describeChangedFields";

export function ChangeNotice({ approval }: { approval: ApprovalDetail }) {
  const { t } = useTranslation();
  const hasChanged = approval.changedFields.length > 0;
  return (
    <Banner
      isRounded
      tone={hasChanged ? "warning" : "success"}
      icon={hasChanged ? "triangle-alert" : "circle-check"}
      message={describeChangedFields(t, approval)}
    />
  );
}
