import Button from '../../ui/Button.js';

export default function SelectionHeaderActions({ isAllSelected, onSelectAll, onClear, onDone }) {
  return (
    <>
      <Button
        variant="link"
        isCompact
        label={isAllSelected ? 'Clear' : 'Select all'}
        onPress={isAllSelected ? onClear : onSelectAll}
      />
      <Button variant="outline" isCompact label="Done" onPress={onDone} />
    </>
  );
}
