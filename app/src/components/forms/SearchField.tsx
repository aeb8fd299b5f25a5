import { startTransition, useState } from 'react';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  /** Called in a transition, so that a keystroke never waits for the results. */
  onSearch(searchText: string): void;
}

export const SearchField = ({ label, onSearch }: SearchFieldProps) => {
  const [text, setText] = useState('');
  const handleChange = (newText: string) => {
    setText(newText);
    startTransition(() => onSearch(newText.trim()));
  };
  return (
    <TextField
      label={label}
      icon="search"
      value={text}
      onChangeText={handleChange}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
};
