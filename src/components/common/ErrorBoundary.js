import {Component} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {darkTheme} from '../../theme/themes';
import EmptyState from './EmptyState';

class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ThemeProvider theme={darkTheme}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Anything waiting to be sent is still saved."
          actionLabel="Reopen Earshot"
          onAction={() => this.setState({hasError: false})}
        />
      </ThemeProvider>
    );
  }
}

export default ErrorBoundary;
