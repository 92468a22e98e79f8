import {createContext, type ReactNode, useContext, useState} from 'react';
import {View} from 'react-native';

import {Button} from '../../src/components/Button';
import {Card} from '../../src/components/Card';
import {Chip} from '../../src/components/Chip';
import type {IconName} from '../../src/components/Icon';
import {SectionLabel} from '../../src/components/SectionLabel';
import {Text} from '../../src/components/Text';

export type Action = () => Promise<unknown>;

/** Runs an action, shows its error and refreshes the panel. It never rejects. */
export const RunActionContext = createContext((action: Action) => action());

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card className="gap-2 p-3.5">{children}</Card>
    </>
  );
}

export function Hint({children}: {children: string}) {
  return (
    <Text variant="detail" color="foregroundSecondary">
      {children}
    </Text>
  );
}

export function ControlRow({children}: {children: ReactNode}) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

interface ActionButtonProps {
  label: string;
  action: Action;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function ActionButton({action, ...props}: ActionButtonProps) {
  const runAction = useContext(RunActionContext);
  const [isRunning, setIsRunning] = useState(false);
  return (
    <Button
      {...props}
      variant="secondary"
      className="my-1 grow"
      isLoading={isRunning}
      onPress={async () => {
        setIsRunning(true);
        await runAction(action);
        setIsRunning(false);
      }}
    />
  );
}

interface ToggleProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): Promise<unknown>;
}

export function Toggle({label, icon, isOn, onChange}: ToggleProps) {
  const runAction = useContext(RunActionContext);
  return (
    <Chip
      label={label}
      icon={icon}
      color="warning"
      isSelected={isOn}
      onPress={() => runAction(() => onChange(!isOn))}
    />
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: {value: Value; label: string; icon?: IconName}[];
  value: Value | null;
  onChange(value: Value): unknown;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const runAction = useContext(RunActionContext);
  return (
    <View role="radiogroup" aria-label={label}>
      <Hint>{label}</Hint>
      <ControlRow>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => runAction(async () => onChange(option.value))}
          />
        ))}
      </ControlRow>
    </View>
  );
}
