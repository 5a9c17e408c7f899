import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import type { User } from "@tjd/core/contracts/accounts";
import type { Mention } from "@tjd/core/contracts/audit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Row from "@/components/Row";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { size, space } from "@/constants/theme";
import { useUser } from "@/stores/session";

type LinkOf = (mention: Mention) => (() => void) | undefined;

/** Where each name leads this reader. Only an admin has People, and only a driver a page of hours. */
export function useMentionLinks(people: User[], showHistory: (subjectId: string) => void): LinkOf {
  const { navigate } = useNavigation();
  const isAdmin = can(useUser(), "administer");
  return ({ kind, id, isOwn }) => {
    if (!isOwn) return undefined;
    if (kind === "job") return () => navigate("OfficeJob", { jobId: id });
    if (kind === "vehicle") return () => navigate("Vehicles", { vehicleId: id });
    if (kind !== "person") return undefined;
    if (isAdmin) return () => navigate("People", { personId: id });
    const drives = people.some((person) => person.id === id && can(person, "drive"));
    return drives ? () => navigate("DriverFatigue", { driverId: id }) : () => showHistory(id);
  };
}

interface MentionsProps {
  /** An older server names nothing. */
  about: Mention[] | undefined;
  linkOf: LinkOf;
  onFollow?: () => void;
}

export default function Mentions({ about = [], linkOf, onFollow }: MentionsProps): ReactElement {
  return (
    <Row wrap gap="none" style={styles.row}>
      {about.map((mention) => {
        const open = linkOf(mention);
        if (!open)
          return (
            <Text key={mention.id} style={styles.name}>
              {mention.name}
            </Text>
          );
        const follow = (): void => {
          onFollow?.();
          open();
        };
        return (
          <Touchable
            key={mention.id}
            role="link"
            onPress={follow}
            style={[styles.name, styles.link]}
          >
            <Text tone="brand" weight="semibold">
              {mention.name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md },
  name: { flexShrink: 1 },
  link: { minHeight: size.target, minWidth: size.target, justifyContent: "center" },
});
