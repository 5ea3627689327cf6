import Icon from './Icon';

export default function RadioIndicator({ isSelected, size = 20 }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isSelected ? 'accent' : 'outline'}
    />
  );
}
