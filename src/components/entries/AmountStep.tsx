import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import type {LocalDateTime} from '../../domain/dates/localTime';
import type {Category} from '../../domain/entries/category';
import {type EntryDraft, getDraftAmount} from '../../domain/entries/entryDraft';
import type {AmountKey} from '../../domain/money/amountKeypad';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {CategoryIcon} from '../categories/CategoryIcon';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {MaskedAmounts} from '../ui/MaskedAmounts';
import {Notice} from '../ui/Notice';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {AmountDisplay} from './AmountDisplay';
import {EntryDetailsRow} from './EntryDetailsRow';
import {EntryImpact} from './EntryImpact';
import {Keypad} from './Keypad';

export interface AmountStepProps {
  draft: EntryDraft;
  category: Category;
  now: LocalDateTime;
  /** Undefined until today's figures have loaded. */
  homeSummary?: HomeSummary;
  areAmountsHidden: boolean;
  notice?: string;
  error?: string;
  headerAction: ReactNode;
  onChange(changes: Partial<EntryDraft>): void;
  onKeyPress(key: AmountKey): void;
  onChangeCategory(): void;
  onSave(): void;
  onClose(): void;
}

export function AmountStep({
  draft,
  category,
  now,
  homeSummary,
  areAmountsHidden,
  notice,
  error,
  headerAction,
  onChange,
  onKeyPress,
  onChangeCategory,
  onSave,
  onClose,
}: AmountStepProps): ReactElement {
  const amountMinor = getDraftAmount(draft, useAmountFormat());
  const isKeyboardVisible = useIsKeyboardVisible();
  // On a small phone, the impact would push the note out of view.
  const hasRoomForImpact =
    !isKeyboardVisible && notice === undefined && error === undefined;
  return (
    <Sheet
      leading={
        draft.original ? (
          <IconButton icon="x" label="Close" onPress={onClose} />
        ) : (
          <IconButton
            icon="chevron-left"
            label="Back"
            onPress={onChangeCategory}
          />
        )
      }
      title={
        <Touchable
          label={`Category, ${category.name}`}
          onPress={onChangeCategory}
          style={styles.category}>
          <CategoryIcon category={category} size={32} />
          <Text
            variant="sheetTitle"
            numberOfLines={1}
            style={styles.categoryName}>
            {category.name}
          </Text>
          <Icon name="chevron-down" size={16} color="secondaryText" />
        </Touchable>
      }
      trailing={headerAction}
      footer={
        <>
          {notice !== undefined && <Notice message={notice} />}
          {error !== undefined && <Notice tone="negative" message={error} />}
          {!isKeyboardVisible && <Keypad onKeyPress={onKeyPress} />}
          <Button
            label="Save"
            isDisabled={amountMinor === null}
            onPress={onSave}
          />
        </>
      }
      onClose={onClose}>
      <AmountDisplay amountText={draft.amountText} />
      {homeSummary && hasRoomForImpact && (
        <MaskedAmounts isMasked={areAmountsHidden}>
          <EntryImpact
            draft={draft}
            amount={{type: category.type, amountMinor: amountMinor ?? 0}}
            homeSummary={homeSummary}
            now={now}
          />
        </MaskedAmounts>
      )}
      <EntryDetailsRow
        draft={draft}
        now={now}
        isKeyboardVisible={isKeyboardVisible}
        onChange={onChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '94%',
    minHeight: MIN_TOUCH_SIZE,
  },
  categoryName: {flexShrink: 1},
});
