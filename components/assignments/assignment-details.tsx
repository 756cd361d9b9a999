import { upperFirst } from "es-toolkit/string";

import { FactRow } from "@/components/shared/fact-row";
import { Section } from "@/components/shared/section";
import { Card } from "@/components/ui";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { formatDay } from "@/constants/wording/formats";
import { toDay } from "@/lib/engine/days";
import type { Assignment } from "@/lib/protocol/assignment";
import { formatNumber } from "@/utils/app-language";

function shownField(value: string | number) {
  if (typeof value === "number")
    return { icon: "stats-chart-outline", value: formatNumber(value) } as const;
  return toDay(value)
    ? ({ icon: "calendar-outline", value: formatDay(value) } as const)
    : ({ icon: "pricetag-outline", value } as const);
}

export function AssignmentDetails({ assignment }: { readonly assignment: Assignment }) {
  const { id, phone, fields } = assignment;
  return (
    <Section title={wording.details}>
      <Card>
        <FactRow icon="key-outline" label={wording.id} value={id} />
        {phone ? (
          <FactRow
            icon="call-outline"
            label={wording.phone}
            value={wording.phoneNumber({ phone })}
          />
        ) : null}
        {Object.entries(fields)
          .sort()
          .map(([name, value]) => (
            <FactRow
              key={name}
              label={upperFirst(name.replace(/_/g, " "))}
              {...shownField(value)}
            />
          ))}
      </Card>
    </Section>
  );
}
