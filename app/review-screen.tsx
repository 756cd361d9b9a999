import { StyleSheet } from "react-native";

import { ReviewList } from "@/components/review/review-list";
import { useReview } from "@/components/review/use-review";
import { CentredPage } from "@/components/shared/centred-page";
import { Screen } from "@/components/shared/screen";
import { EmptyState, Pill, Spinner } from "@/components/ui";
import { iconSize } from "@/constants/tokens";
import { reviewWording as wording } from "@/constants/wording/review";
import { useHeldInterview } from "@/hooks/use-held-interview";

import type { ScreenProps } from "./navigation.types";

export default function ReviewScreen({ navigation, route }: ScreenProps<"Review">) {
  const { interviewId } = route.params;
  const review = useReview(interviewId);
  useHeldInterview(interviewId);

  return (
    <Screen
      title={wording.title}
      onBack={navigation.goBack}
      trailing={<Pill icon="lock-closed-outline" label={wording.readOnly} style={styles.mark} />}
    >
      {review ? (
        <ReviewList review={review} />
      ) : (
        <CentredPage underHeader>
          {review === null ? (
            <EmptyState icon="alert-circle-outline" tone="warning" {...wording.unreadable} />
          ) : (
            <Spinner size={iconSize.tile} />
          )}
        </CentredPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: "center" },
});
