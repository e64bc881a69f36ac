import { type ReactNode, useEffect, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import { Button, type ButtonKind } from '../Button';
import { useEnvironment, useLocalization } from '../environment';
import { FormScrollView } from '../inputs/FormScrollView';
import { Column, ListBox } from '../layout';
import { LinkRow } from '../rows';
import { Heading, Text } from '../Text';
import { SPACE } from '../theme';
import { useShowDialog } from './DialogHost';

type BodyProps = {
  title: string;
  children?: ReactNode;
  buttons?: ReactNode;
  cancelLabel?: string;
  onCancel: () => void;
};

export function DialogBody({ title, children, buttons, cancelLabel, onCancel }: BodyProps) {
  const { t } = useLocalization();
  const { moveAccessibilityFocus } = useEnvironment().device;
  const titleRef = useRef<HostInstance>(null);
  useEffect(() => {
    if (titleRef.current) moveAccessibilityFocus(titleRef.current);
  }, [moveAccessibilityFocus]);
  return (
    <FormScrollView
      testID="dialog"
      onAccessibilityEscape={onCancel}
      contentContainerStyle={{ gap: SPACE.m, padding: SPACE.l, paddingTop: 0 }}
    >
      <View ref={titleRef} accessible>
        <Heading>{title}</Heading>
      </View>
      {children}
      <Column style={{ marginTop: SPACE.xs }}>
        {buttons}
        <Button
          kind={buttons ? 'plain' : 'main'}
          label={cancelLabel ?? (buttons ? t.common.cancel : t.common.ok)}
          onPress={onCancel}
        />
      </Column>
    </FormScrollView>
  );
}

type Message = { title: string; message?: string; cancelLabel?: string };

type Answer<Value> = { label: string; value: Value; kind?: ButtonKind };

/** More answers than this are easier to scan as a list. */
const MAX_BUTTON_COUNT = 4;

function Answers<Value>(props: { answers: Answer<Value>[]; onAnswer: (value: Value) => void }) {
  const { answers, onAnswer } = props;
  if (answers.length <= MAX_BUTTON_COUNT) {
    return answers.map(({ value, ...button }) => (
      <Button key={button.label} onPress={() => onAnswer(value)} {...button} />
    ));
  }
  return (
    <ListBox>
      {answers.map(({ value, label }) => (
        <LinkRow key={label} label={label} onPress={() => onAnswer(value)} />
      ))}
    </ListBox>
  );
}

export function useDialogs() {
  const showDialog = useShowDialog();

  /** Null when cancelled. */
  const askChoice = <const Value,>({ message, ...labels }: Message, answers?: Answer<Value>[]) =>
    showDialog<Value>(labels.title, (close) => (
      <DialogBody
        {...labels}
        onCancel={() => close(null)}
        buttons={answers && <Answers answers={answers} onAnswer={close} />}
      >
        {message ? <Text>{message}</Text> : null}
      </DialogBody>
    ));

  const askConfirmation = async (message: Message, label: string, kind: ButtonKind = 'danger') =>
    (await askChoice(message, [{ label, kind, value: true }])) === true;

  return { askChoice, askConfirmation, showAlert: (message: Message) => askChoice<never>(message) };
}
