import Button from "../Button.js";

export default function UndoButton(props) {
  return <Button label="Undo" icon="arrow-undo" iconOnly {...props} />;
}
