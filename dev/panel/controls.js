// Inputs that each read and set one field of the simulated world.
import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const PhoneContext = createContext(null);

function useWorldField(name) {
  const phone = useContext(PhoneContext);
  return [useStore(phone.world, (world) => world[name]), (value) => phone.set({ [name]: value })];
}

export function Section({ title, children }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Slider({ name, label, unit = "", ...range }) {
  const [value, setValue] = useWorldField(name);
  return (
    <label className="line">
      {label}
      <input type="range" value={value ?? 0} onChange={(event) => setValue(event.target.valueAsNumber)} {...range} />
      <output>{value + unit}</output>
    </label>
  );
}

export function Degrees({ name, label, limit }) {
  const [value, setValue] = useWorldField(name);
  return (
    <label className="line">
      {label}
      <input
        type="number"
        step={0.0001}
        value={Number(value.toFixed(6))}
        onChange={({ target }) => Math.abs(target.valueAsNumber) <= limit && setValue(target.valueAsNumber)}
      />
    </label>
  );
}

export function Choice({ name, label, options }) {
  const [value, setValue] = useWorldField(name);
  return (
    <label className="line">
      {label}
      <select value={value} onChange={(event) => setValue(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Check({ name, label }) {
  const [on, setOn] = useWorldField(name);
  return (
    <label>
      <input type="checkbox" checked={Boolean(on)} onChange={() => setOn(!on)} /> {label}
    </label>
  );
}

export function CheckList({ name, options }) {
  const [chosen, setChosen] = useWorldField(name);
  const toggle = (option) =>
    setChosen(chosen.includes(option) ? chosen.filter((each) => each !== option) : [...chosen, option]);
  return options.map((option) => (
    <label key={option}>
      <input type="checkbox" checked={chosen.includes(option)} onChange={() => toggle(option)} /> {option}
    </label>
  ));
}
