import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {CATEGORY_COLORS} from '../../data/categoryColors';
import {CATEGORY_ICON_LABELS, CATEGORY_ICONS} from '../../data/categoryIcons';
import type {CategoryDraft} from '../../domain/entries/categoryRules';
import {MAX_NAME_LENGTH} from '../../domain/text';
import {Circle} from '../ui/Circle';
import {FormField} from '../ui/FormField';
import {Icon} from '../ui/Icon';
import {TextInput} from '../ui/TextInput';
import {CategoryIcon} from './CategoryIcon';
import {CHOICE_SIZE, ChoiceGrid} from './ChoiceGrid';

const COLOR_CHOICES = Object.entries(CATEGORY_COLORS).map(([label, value]) => ({
  label,
  value,
}));
const ICON_CHOICES = CATEGORY_ICONS.map(icon => ({
  label: CATEGORY_ICON_LABELS[icon],
  value: icon,
}));

export function CategoryFields({
  namePlaceholder,
}: {
  namePlaceholder: string;
}): ReactElement {
  const {colors} = useTheme();
  const {field: nameField, fieldState: nameState} = useController<
    CategoryDraft,
    'name'
  >({name: 'name'});
  const {field: colorField} = useController<CategoryDraft, 'color'>({
    name: 'color',
  });
  const {field: iconField} = useController<CategoryDraft, 'icon'>({
    name: 'icon',
  });

  function selectChoice(
    field: {onChange(value: string): void},
    value: string,
  ): void {
    // The keyboard covers the icons and the Save button.
    Keyboard.dismiss();
    field.onChange(value);
  }

  return (
    <>
      <FormField label="Name" error={nameState.error?.message}>
        <TextInput
          ref={nameField.ref}
          label="Name"
          placeholder={namePlaceholder}
          maxLength={MAX_NAME_LENGTH}
          value={nameField.value}
          hasError={nameState.invalid}
          onChangeText={nameField.onChange}
          onBlur={nameField.onBlur}
        />
      </FormField>
      <ChoiceGrid
        label="Colour"
        choices={COLOR_CHOICES}
        value={colorField.value}
        ringColor={colorField.value}
        onChange={color => selectChoice(colorField, color)}
        renderChoice={(color, isSelected) => (
          <Circle size={CHOICE_SIZE} color={color}>
            {isSelected && <Icon name="check" color="onPrimary" />}
          </Circle>
        )}
      />
      <ChoiceGrid
        label="Icon"
        choices={ICON_CHOICES}
        value={iconField.value}
        ringColor={colorField.value}
        onChange={icon => selectChoice(iconField, icon)}
        renderChoice={(icon, isSelected) =>
          isSelected ? (
            <CategoryIcon
              category={{icon, color: colorField.value}}
              size={CHOICE_SIZE}
            />
          ) : (
            <Circle size={CHOICE_SIZE} color={colors.muted}>
              <Ionicons
                aria-hidden
                name={icon}
                size={CHOICE_SIZE / 2}
                color={colors.secondaryText}
              />
            </Circle>
          )
        }
      />
    </>
  );
}
