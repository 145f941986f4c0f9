import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card, type CardProps } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with dividers between them. */
export function ListCard({ children, style, ...cardProps }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
