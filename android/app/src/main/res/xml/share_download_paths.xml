<!-- Replaces the list of react-native-share, which lacks the persisted files. -->
<paths>
  <cache-path name="temporary" path="files/" />
  <files-path name="persisted" path="files/" />
</paths>
