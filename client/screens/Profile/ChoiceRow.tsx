import { type ReactElement, useState } from "react";

import { BottomSheet } from "@/components/BottomSheet";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { type RadioGroupProps, RadioList } from "@/components/RadioList";

/** A setting whose options open in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value> & { icon: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RadioList label={label} options={options} value={value} onChange={selectValue} />
      </BottomSheet>
    </>
  );
}
