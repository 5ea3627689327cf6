import Card from './Card';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu of `actions`. Choosing one closes the sheet, unless the action has `staysOpen`. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    if (!action.staysOpen) {
      onClose();
    }
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasDivider={index > 0}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
