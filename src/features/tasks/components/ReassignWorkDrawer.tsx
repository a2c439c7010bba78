import { FormikProvider } from "formik";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { object, string } from "yup";

import { spacing } from "../../../core/theme";
import type { OpenWork, ReassignmentResult } from "../../../shared/api/generated";
import { useGetOpenWorkQuery, useReassignWorkMutation } from "../../../shared/api/tasks";
import {
  Banner,
  Button,
  ButtonRow,
  Drawer,
  FormError,
  QuerySection,
  showToast,
  StatTile,
  Text,
  useForm,
} from "../../../shared/components";
import { MemberField } from "../../admin/components/MemberField";

interface ReassignmentProps {
  memberId: string;
  memberName: string;
  onClose: () => void;
}

export function hasOpenWork({ taskCount, reviewCount, riskCount }: OpenWork): boolean {
  return taskCount + reviewCount + riskCount > 0;
}

/** Offers to reassign a member's work. If there is none, it calls `onClose` without appearing. */
export function ReassignWorkDrawer({ isOpen, ...props }: ReassignmentProps & { isOpen: boolean }) {
  return isOpen ? <OpenWorkDrawer {...props} /> : null;
}

function OpenWorkDrawer({ memberId, memberName, onClose }: ReassignmentProps) {
  const { t } = useTranslation();
  const query = useGetOpenWorkQuery({ id: memberId });
  const hasWork = !!query.currentData && hasOpenWork(query.currentData);
  const closeDrawer = useEffectEvent(onClose);
  // A cached count of zero may be stale, so only this mount's own response closes the drawer.
  const [mountTime] = useState(() => Date.now());
  const hasNoWork = !hasWork && (query.fulfilledTimeStamp ?? 0) >= mountTime;

  useEffect(() => {
    if (hasNoWork) closeDrawer();
  }, [hasNoWork]);

  return (
    <Drawer
      isOpen={hasWork || !!query.error}
      onClose={onClose}
      title={t("tasks.reassign.title", { name: memberName })}
      isPadded
    >
      <QuerySection query={hasWork ? query : { ...query, currentData: undefined }}>
        {(openWork) => (
          <ReassignmentForm memberId={memberId} openWork={openWork} onClose={onClose} />
        )}
      </QuerySection>
    </Drawer>
  );
}

interface ReassignmentFormProps extends Omit<ReassignmentProps, "memberName"> {
  openWork: OpenWork;
}

function ReassignmentForm({ memberId, openWork, onClose }: ReassignmentFormProps) {
  const { t } = useTranslation();
  const [reassignWork] = useReassignWorkMutation();
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm({
    initialValues: { successorId: "" },
    validationSchema: object({
      successorId: string().required(t("tasks.reassign.successorRequired")),
    }),
    async onSubmit(reassignment) {
      let result: ReassignmentResult;
      do {
        result = await reassignWork({ id: memberId, reassignment }).unwrap();
      } while (result.hasMore);
      if (hasOpenWork(result.remainingWork)) return setHasConflict(true);
      showToast(t("tasks.reassign.done"));
      onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <View style={styles.counts}>
        <StatTile isSizedToLabel value={openWork.taskCount} label={t("tasks.reassign.tasks")} />
        <StatTile isSizedToLabel value={openWork.reviewCount} label={t("tasks.reassign.reviews")} />
        <StatTile isSizedToLabel value={openWork.riskCount} label={t("tasks.reassign.risks")} />
      </View>
      {hasConflict ? (
        <Banner message={t("tasks.reassign.conflict")} isRounded />
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t("tasks.reassign.intro")}
        </Text>
      )}
      <MemberField
        name="successorId"
        label={t("tasks.reassign.successor")}
        excludedIds={[memberId]}
      />
      <FormError />
      <ButtonRow>
        <Button variant="secondary" label={t("tasks.reassign.later")} onPress={onClose} />
        <Button
          label={t("tasks.reassign.submit")}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      </ButtonRow>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", gap: spacing.sm },
});
