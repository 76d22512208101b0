import { Component } from "react";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";
import Screen from "./Screen.js";

/** Keeps a crash inside one screen. React offers error boundaries only as classes. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  leave = () => {
    this.props.onLeave();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Sorry" dock={<Button label="Back to Home" icon="home" tone="primary" onPress={this.leave} />}>
        <EmptyState
          icon="construct"
          color="danger"
          title="This tool has stopped"
          text="What you saved is still there, and the other tools still work."
        />
      </Screen>
    );
  }
}
