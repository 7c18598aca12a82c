import {Component, Fragment} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {darkTheme} from '../../theme/themes';
import EmptyState from './EmptyState';

/** FallbackFrame is an optional component that wraps the error message. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {FallbackFrame = Fragment, children} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <ThemeProvider theme={darkTheme}>
        <FallbackFrame>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Anything waiting to be sent is still saved."
            actionLabel="Reopen Earshot"
            onAction={() => this.setState({hasError: false})}
          />
        </FallbackFrame>
      </ThemeProvider>
    );
  }
}

export default ErrorBoundary;
