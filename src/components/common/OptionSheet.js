import Card from './Card';
import ListRow from './ListRow';
import RadioIndicator from './RadioIndicator';
import Sheet from './Sheet';

/** A sheet with a single choice among `options`. Choosing closes it. */
export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            tone={option.tone}
            hasDivider={index > 0}
            trailing={<RadioIndicator isSelected={option.value === value} size={24} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
