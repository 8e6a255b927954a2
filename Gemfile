source 'https://rubygems.org'

# The Ruby 2.6 that macOS includes cannot run Expo's autolinking scripts.
ruby '>= 3.1'

gem 'cocoapods', '~> 1.16', '>= 1.16.2'

# CocoaPods and its dependencies load these, which recent Ruby versions no longer load by default.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
