import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

export default function SwitchRow({ title, value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      title={title}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}
